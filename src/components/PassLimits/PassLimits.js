import Button from 'common/Button/Button';
import {ChipChoices} from 'common/Choices/Choices';
import SelectField from 'common/Field/SelectField';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import LoadingOrError, {isReady} from 'common/Screen/LoadingOrError';
import {Small} from 'common/Text/Text';
import {COMMON_DEVICE_TYPES, UNITS} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {useState} from 'react';
import {
  listLimitOwners,
  readLimitTable,
} from 'services/records/settings/passLimits';
import LimitCard from './LimitCard';

const words = strings.limits;

const OPTIONS = Object.fromEntries(UNITS.map(unit => [unit, unit]));

const TESTER = 'tester';

function OwnerField({authorityId, onChange}) {
  const {data: authorities = []} = useRead(listLimitOwners);
  const options = authorities.map(({id, name, hasOwn}) => ({
    value: id,
    label: hasOwn ? words.withOwn(name) : name,
  }));
  return options.length > 0 ? (
    <SelectField
      label={words.owner}
      options={[{value: TESTER, label: words.everywhere}, ...options]}
      value={authorityId ?? TESTER}
      onChange={value => onChange(value === TESTER ? null : value)}
    />
  ) : null;
}

function LimitCards({table}) {
  const [all, setAll] = useState(false);
  const shown = table.filter(
    ({deviceType, edited}) =>
      all || edited || COMMON_DEVICE_TYPES.includes(deviceType),
  );
  return (
    <>
      {shown.map(entry => (
        <LimitCard key={entry.deviceType} entry={entry} />
      ))}
      {shown.length < table.length ? (
        <Button
          kind="small"
          icon="chevron-down"
          label={strings.deviceType.more}
          onPress={() => setAll(true)}
        />
      ) : null}
    </>
  );
}

export default function PassLimits({route}) {
  const [chosenUnit, setUnit] = useState(null);
  const [authorityId, setAuthorityId] = useState(route.params?.authorityId);
  const table = useRead(readLimitTable, chosenUnit, authorityId);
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
          <OwnerField authorityId={authorityId} onChange={setAuthorityId} />
          <Small>{authorityId ? words.aboutAuthority : words.about}</Small>
          <LimitCards table={table.data} />
        </Scroller>
      ) : (
        <LoadingOrError query={table} />
      )}
    </Screen>
  );
}
