import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Notice from 'common/Notice/Notice';
import TesterSheet from 'common/RecordFields/TesterSheet';
import {Small, Strong} from 'common/Text/Text';
import {formatAddress, joinParts, withCurrentHeader} from 'domain/index';
import strings from 'localization/strings';
import {memo, useState} from 'react';
import {View} from 'react-native';

const words = strings.test;

/** Who and what the test is of. Nothing here is typed again. */
function TestHeader({basis, headerKept, tester, edit}) {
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
  const unsigned = !headerKept && !(signer.name && signer.licenceNo);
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
      {headerKept ? (
        <Button
          kind="plain"
          icon="refresh"
          label={words.useCurrentHeader}
          onPress={() => edit(withCurrentHeader)}
        />
      ) : null}
      {adding ? (
        <TesterSheet tester={tester} onClose={() => setAdding(false)} />
      ) : null}
    </Card>
  );
}

export default memo(TestHeader);
