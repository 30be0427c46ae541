import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import TesterSheet from 'containers/RecordFields/TesterSheet';
import {Small, Strong} from 'common/Text/Text';
import {formatSiteInFull, joinParts} from 'domain/index';
import strings from 'localization/strings';
import {useState} from 'react';
import {View} from 'react-native';
import {useFormPart} from '../formState';
import styles from '../styles';
import HistoryBanner from './HistoryBanner';

const words = strings.test;

/** Who and what the test is of. Nothing here is typed again. */
export default function TestHeader({edit}) {
  const [basis, current] = useFormPart(state => [state.basis, state.current]);
  const [adding, setAdding] = useState(false);
  const {customer, site, device, tester: signer} = basis.header;
  const lines = [
    formatSiteInFull(site),
    joinParts(
      [joinParts([device.make, device.model], ' '), device.locationDesc],
      ' · ',
    ),
    joinParts(
      [signer.name, signer.licenceNo && words.licence(signer.licenceNo)],
      ' · ',
    ),
  ];
  const unsigned = ![signer, current.tester].some(
    it => it.name && it.licenceNo,
  );
  return (
    <Card style={styles.snug}>
      <View>
        <Strong>{customer.name}</Strong>
        {lines.map((line, place) =>
          line ? <Small key={place}>{line}</Small> : null,
        )}
      </View>
      {unsigned ? (
        <Button
          icon="card-account-details-outline"
          label={words.addTester}
          onPress={() => setAdding(true)}
        />
      ) : null}
      <HistoryBanner edit={edit} />
      {adding ? (
        <TesterSheet tester={current.tester} onClose={() => setAdding(false)} />
      ) : null}
    </Card>
  );
}
