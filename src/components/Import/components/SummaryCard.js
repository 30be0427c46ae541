import {FactCard} from 'common/Card/Card';
import {Small} from 'common/Text/Text';
import strings from 'localization/strings';

const words = strings.spreadsheets;

export default function SummaryCard({records, filled, devices, repeatedRows}) {
  const {device: added} = records;
  const countAdded = test => added.filter(test).length;
  const counts = [
    [words.newRecords.device, added.length],
    [
      words.failed,
      countAdded(it => it.importedTest?.result === 'fail' && !it.archived),
    ],
    [words.archived, countAdded(it => it.archived)],
    ...['site', 'customer', 'authority'].map(type => [
      words.newRecords[type],
      records[type].length,
    ]),
    [words.alreadyThere, devices.length - added.length],
    [words.filled, filled.length],
    [words.repeatedRows, repeatedRows],
  ];
  const changesAny = added.length + filled.length > 0;
  return (
    <FactCard
      title={changesAny ? words.summary : words.nothingNew}
      rows={counts
        .filter(([, count]) => count > 0)
        .map(([label, count]) => ({label, value: strings.count(count)}))}>
      {changesAny ? <Small>{words.undoHint}</Small> : null}
    </FactCard>
  );
}
