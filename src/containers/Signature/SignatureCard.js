import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import {ButtonRow} from 'common/Layout/Layout';
import {Small} from 'common/Text/Text';
import {useRead} from 'hooks/useRead';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {useState} from 'react';
import {confirm} from 'services/prompts';
import {readSignature, updateTester} from 'services/records/settings/tester';
import Signature from './Signature';
import SignatureSheet from './SignatureSheet';

const words = strings.signature;

function SignatureActions({onRedraw}) {
  const write = useWrite();
  const remove = async () =>
    (await confirm(words.confirmRemoval)) &&
    write(updateTester, {signatureId: null});
  return (
    <ButtonRow>
      <Button label={words.remove} onPress={remove} />
      <Button label={words.redraw} onPress={onRedraw} />
    </ButtonRow>
  );
}

/** The tester's signature, or the way to add one. In the test form (`inTest`) it cannot be changed. */
export default function SignatureCard({inTest = false}) {
  const {data: signature} = useRead(readSignature);
  const [drawing, setDrawing] = useState(false);
  const draw = () => setDrawing(true);
  if (signature === undefined) {
    return null;
  }
  return (
    <Card title={words.title}>
      {signature ? (
        <>
          <Signature path={signature.path} />
          <Small>{inTest ? words.signsThis : words.signs}</Small>
          {inTest ? null : <SignatureActions onRedraw={draw} />}
        </>
      ) : (
        <>
          <Small>{words.none}</Small>
          <Button icon="draw" label={words.add} onPress={draw} />
        </>
      )}
      {drawing ? <SignatureSheet onClose={() => setDrawing(false)} /> : null}
    </Card>
  );
}
