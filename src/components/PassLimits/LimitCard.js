import Button from 'common/Button/Button';
import {FactCard} from 'common/Card/Card';
import {Small} from 'common/Text/Text';
import {formatPressure, hasBypass, isMarkOnly, terms} from 'domain/index';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {useState} from 'react';
import {confirm} from 'services/prompts';
import {resetCriteria} from 'services/records/settings/passLimits';
import LimitSheet from './LimitSheet';

const words = strings.limits;

const listRows = ({limits, options, unit}) => [
  ...Object.entries(limits).map(([role, limit]) => ({
    label: terms.fields[role],
    value: isMarkOnly({role}, options)
      ? words.markOnly
      : formatPressure(limit, unit),
  })),
  {
    label: words.buffer,
    value: options.buffer && formatPressure(options.buffer, unit),
  },
];

export default function LimitCard({entry}) {
  const {authorityId, deviceType, limits, edited} = entry;
  const restoring = authorityId ? words.useTesters : words.useDefaults;
  const [editing, setEditing] = useState(null);
  const write = useWrite();
  const name = terms.shortDeviceTypes[deviceType];

  async function reset() {
    if (await confirm(restoring.confirm(name))) {
      await write(resetCriteria, entry);
    }
  }

  return (
    <FactCard
      title={terms.deviceTypes[deviceType]}
      aside={
        <Button
          kind="small"
          label={strings.edit}
          aria-label={words.editLabel(name)}
          onPress={() => setEditing(entry)}
        />
      }
      rows={listRows(entry)}>
      {hasBypass(deviceType) && !limits.bypassCv ? (
        <Small>{words.bypass}</Small>
      ) : null}
      {edited ? (
        <Button
          kind="small"
          icon="restore"
          label={restoring.label}
          onPress={reset}
        />
      ) : null}
      {editing ? (
        <LimitSheet
          title={words.editLabel(name)}
          entry={editing}
          onClose={() => setEditing(null)}
        />
      ) : null}
    </FactCard>
  );
}
