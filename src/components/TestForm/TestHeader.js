import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Notice from 'common/Notice/Notice';
import TesterSheet from 'common/RecordFields/TesterSheet';
import {Small, Strong} from 'common/Text/Text';
import {
  currentHeaderOf,
  formatAddress,
  joinParts,
  withHeader,
} from 'domain/index';
import strings from 'localization/strings';
import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import {View} from 'react-native';
import {useFormPart} from './formState';

const words = strings.test;

/** Who and what the test is of. Nothing here is typed again. */
export default function TestHeader({edit}) {
  const [basis, current] = useFormPart(state => [state.basis, state.current]);
  const [adding, setAdding] = useState(false);
  const {customer, site, device, tester: signer} = basis.header;
  const lines = [
    joinParts([site.label, formatAddress(site)], ' · '),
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
  // Only a correction's header can differ from today's.
  const todays = currentHeaderOf(basis.header, current);
  return (
    <Card>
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
      {basis.before ? (
        <Notice
          icon="wrench-outline"
          text={words.retestOf(basis.before.number)}
        />
      ) : null}
      {basis.replacesNumber ? (
        <Notice text={words.corrects(basis.replacesNumber)} />
      ) : null}
      {!isEqual(todays, basis.header) ? (
        <Button
          kind="plain"
          icon="refresh"
          label={words.useCurrentHeader}
          onPress={() => edit(draft => withHeader(draft, todays))}
        />
      ) : null}
      {adding ? (
        <TesterSheet tester={current.tester} onClose={() => setAdding(false)} />
      ) : null}
    </Card>
  );
}
