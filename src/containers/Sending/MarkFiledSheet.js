import DateField from 'common/Field/DateField';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {filingFormSchemaOn, labels} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {toast} from 'services/prompts';
import {markFiled} from 'services/records/sending/filing';

const words = strings.filing;

export default function MarkFiledSheet({reports, authorityId, onClose}) {
  const today = useToday();
  return (
    <FormSheet
      title={words.markTitle(reports.length)}
      action={words.mark}
      schema={filingFormSchemaOn(today, reports)}
      values={{filedOn: today, confirmation: ''}}
      save={(db, values) => markFiled(db, reports, values, authorityId)}
      onSaved={() => toast(words.marked)}
      onClose={onClose}>
      <FormField
        name="confirmation"
        kind="code"
        label={labels.confirmation}
        hint={words.confirmationHint}
      />
      <FormField name="filedOn" as={DateField} label={labels.filedOn} />
    </FormSheet>
  );
}
