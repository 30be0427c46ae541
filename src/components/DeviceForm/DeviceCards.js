import Card from 'common/Card/Card';
import BypassCard from 'containers/DeviceFields/BypassCard';
import {NameplateFields} from 'containers/DeviceFields/DeviceFields';
import TypeFields from 'containers/DeviceFields/TypeFields';
import DateField from 'common/Field/DateField';
import SelectField from 'common/Field/SelectField';
import QuickPickField from 'common/Field/QuickPickField';
import FormField from 'common/Form/FormField';
import FoldedFields from 'common/Form/FoldedFields';
import {HAZARDS, labels, terms} from 'domain/index';
import strings from 'localization/strings';
import DueField from './DueField';

const words = strings.device;

const HAZARD_OPTIONS = HAZARDS.map(value => ({
  value,
  label: terms.hazards[value],
}));

/** `nextDue` is the date that the device has if the form leaves it alone. */
export default function DeviceCards({tested, failed, nextDue}) {
  return (
    <>
      <Card>
        <TypeFields hint={tested && strings.deviceType.reportsKeep} />
        <NameplateFields />
      </Card>
      <BypassCard />
      <Card>
        <FormField
          name="locationDesc"
          label={labels.location}
          kind="sentence"
        />
        <FormField
          name="hazard"
          label={labels.hazard}
          as={SelectField}
          options={HAZARD_OPTIONS}
          optional
        />
        <FormField
          name="installDate"
          label={labels.installDate}
          as={DateField}
          optional
        />
        <FormField name="meterNo" label={labels.meterNo} kind="code" />
        <DueField nextDue={nextDue} failed={failed} />
      </Card>
      <FoldedFields
        names={[
          'protects',
          'intervalMonths',
          'authorityRef',
          'accountNo',
          'notes',
        ]}
        summary={words.more}>
        <FormField
          name="protects"
          label={labels.protects}
          as={QuickPickField}
          picks={words.services}
        />
        <FormField
          name="intervalMonths"
          label={labels.intervalMonths}
          kind="whole"
          required
        />
        <FormField
          name="authorityRef"
          label={labels.authorityRef}
          kind="code"
        />
        <FormField
          name="accountNo"
          label={labels.accountNo}
          hint={words.accountHint}
          kind="code"
        />
        <FormField name="notes" label={labels.deviceNotes} kind="note" />
      </FoldedFields>
    </>
  );
}
