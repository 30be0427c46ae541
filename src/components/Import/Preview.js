import Button from 'common/Button/Button';
import Card, {FactCard} from 'common/Card/Card';
import {Body, Small, Strong} from 'common/Text/Text';
import {formatDay, formatDevice, formatSize, joinParts} from 'domain/index';
import strings from 'localization/strings';
import {useState} from 'react';
import {View} from 'react-native';

const words = strings.sheets;

const SAMPLES = 3;
const PROBLEMS_AT_ONCE = 20;

/** The counts, and the first devices as they were read, dates and sizes spelled out. */
export function SummaryCard({records, added, alreadyThere, problems}) {
  const counts = [
    ...Object.entries(words.newRecords).map(([type, label]) => [
      label,
      records[type].length,
    ]),
    [words.alreadyThere, alreadyThere],
    [words.skipped, problems.length],
  ];
  return (
    <>
      <FactCard
        title={words.summary}
        rows={counts.map(([label, count]) => ({
          label,
          value: strings.count(count),
        }))}
      />
      {added.length > 0 ? (
        <Card title={words.samples}>
          {added.slice(0, SAMPLES).map(entry => (
            <View key={entry.row}>
              <Strong>{formatDevice(entry)}</Strong>
              <Small>{joinParts([entry.customer, entry.address], ' · ')}</Small>
              <Small>
                {joinParts(
                  [
                    entry.size && formatSize(entry.size),
                    entry.nextDue
                      ? strings.due.on(formatDay(entry.nextDue))
                      : strings.due.none,
                  ],
                  ' · ',
                )}
              </Small>
            </View>
          ))}
        </Card>
      ) : null}
    </>
  );
}

export function ProblemsCard({problems}) {
  const [shown, setShown] = useState(PROBLEMS_AT_ONCE);
  return problems.length > 0 ? (
    <Card title={words.skipped}>
      <Small>{words.skippedHint}</Small>
      {problems.slice(0, shown).map(({row, message}) => (
        <View key={row}>
          <Small tone="fail">{words.row(row)}</Small>
          <Body>{message}</Body>
        </View>
      ))}
      {problems.length > shown ? (
        <Button
          label={words.showMore}
          onPress={() => setShown(shown + PROBLEMS_AT_ONCE)}
        />
      ) : null}
    </Card>
  ) : null;
}
