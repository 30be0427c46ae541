import Card from 'common/Card/Card';
import {Body, Small} from 'common/Text/Text';
import {printed} from 'domain/index';
import strings from 'localization/strings';
import Signature from './Signature';

export default function CertificationCard({statement, signed, signaturePath}) {
  return (
    <Card title={printed.certification}>
      <Body>{statement}</Body>
      {signaturePath ? <Signature path={signaturePath} /> : null}
      <Small>{signed ?? strings.printing.unsigned}</Small>
    </Card>
  );
}
