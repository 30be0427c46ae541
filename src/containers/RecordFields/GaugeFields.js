import DateField from 'common/Field/DateField';
import FormField from 'common/Form/FormField';
import {toLocalDay, gaugeSchemaOn, labels} from 'domain/index';
import strings from 'localization/strings';
import {newId} from 'services/ids';
import {saveRecord} from 'services/storage/edits';

/** The props of a form that edits `gauge`, or adds one. */
export const gaugeForm = gauge => ({
  title: gauge ? strings.gauge.edit : strings.gauge.add,
  schema: gaugeSchemaOn(toLocalDay(new Date()), gauge?.lastCalibrated),
  values: gauge ?? {
    id: newId(),
    make: '',
    serial: '',
    lastCalibrated: null,
    intervalMonths: '12',
    active: true,
  },
  save: (db, record, base) => saveRecord(db, 'gauge', record, base),
});

/** `children` go under the date. */
export default function GaugeFields({children}) {
  return (
    <>
      <FormField name="make" label={labels.make} />
      <FormField name="serial" label={labels.serial} kind="code" required />
      <FormField
        name="lastCalibrated"
        label={strings.gauge.lastCalibrated}
        as={DateField}
        required
      />
      {children}
      <FormField
        name="intervalMonths"
        label={strings.gauge.interval}
        kind="whole"
      />
    </>
  );
}
