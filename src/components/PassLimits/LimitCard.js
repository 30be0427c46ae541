import Button from 'common/Button/Button';
import {FactCard} from 'common/Card/Card';
import Bound from 'common/Form/Bound';
import FormSheet from 'common/Form/FormSheet';
import {
  formatDecimal,
  formatPressure,
  terms,
  typedLimitsSchema,
} from 'domain/index';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import mapValues from 'lodash/mapValues';
import {useState} from 'react';
import {resetLimits, saveLimits} from 'services/records/passLimits';

const words = strings.limits;

export default function LimitCard({deviceType, unit, limits, edited}) {
  const [editing, setEditing] = useState(false);
  const write = useWrite();
  const fields = Object.keys(limits);
  const editLabel = words.editOf(terms.shortDeviceTypes[deviceType]);
  return (
    <FactCard
      title={terms.deviceTypes[deviceType]}
      aside={
        <Button
          kind="plain"
          label={strings.edit}
          aria-label={editLabel}
          onPress={() => setEditing(true)}
        />
      }
      rows={fields.map(field => ({
        label: terms.fields[field],
        value: formatPressure(limits[field], unit),
      }))}>
      {edited ? (
        <Button
          kind="plain"
          icon="restore"
          label={words.reset}
          onPress={() => write(resetLimits, deviceType)}
        />
      ) : null}
      {editing ? (
        <FormSheet
          title={editLabel}
          schema={typedLimitsSchema(unit)}
          values={mapValues(limits, formatDecimal)}
          save={(db, typed) =>
            saveLimits(db, {deviceType, unit, limits: typed})
          }
          onClose={() => setEditing(false)}>
          {fields.map(field => (
            <Bound
              key={field}
              name={field}
              kind="decimal"
              label={strings.withUnit(terms.fields[field], unit)}
            />
          ))}
        </FormSheet>
      ) : null}
    </FactCard>
  );
}
