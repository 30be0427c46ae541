import {ChipChoices} from 'common/Choices/Choices';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import LoadingOrError, {isReady} from 'common/Screen/LoadingOrError';
import {Small} from 'common/Text/Text';
import {UNITS} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {useState} from 'react';
import {readLimitTable} from 'services/records/settings/passLimits';
import LimitCard from './LimitCard';

const words = strings.limits;

const OPTIONS = Object.fromEntries(UNITS.map(unit => [unit, unit]));

export default function PassLimits() {
  const [chosenUnit, setUnit] = useState(null);
  const table = useRead(readLimitTable, chosenUnit);
  return (
    <Screen
      title={words.title}
      tools={
        <ChipChoices
          label={words.shownIn}
          options={OPTIONS}
          value={table.data?.[0].unit}
          onChange={setUnit}
        />
      }>
      {isReady(table) ? (
        <Scroller>
          <Small>{words.about}</Small>
          {table.data.map(entry => (
            <LimitCard key={entry.deviceType} entry={entry} />
          ))}
        </Scroller>
      ) : (
        <LoadingOrError query={table} />
      )}
    </Screen>
  );
}
