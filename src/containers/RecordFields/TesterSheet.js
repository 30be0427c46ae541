import DateField from 'common/Field/DateField';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {labels, printed, testerSchema} from 'domain/index';
import strings from 'localization/strings';
import {updateTester} from 'services/records/settings/tester';

const schema = testerSchema.pick({
  name: true,
  licenceNo: true,
  licenceExpiry: true,
  company: true,
  companyAddress: true,
  companyPhone: true,
});

export default function TesterSheet({tester, ...props}) {
  return (
    <FormSheet
      title={strings.settings.tester}
      schema={schema}
      values={tester}
      save={updateTester}
      {...props}>
      <FormField name="name" label={labels.testerName} />
      <FormField name="licenceNo" label={labels.licenceNo} kind="code" />
      <FormField
        name="licenceExpiry"
        label={labels.licenceExpiry}
        as={DateField}
        optional
      />
      <FormField name="company" label={labels.company} />
      <FormField
        name="companyAddress"
        label={printed.companyAddress}
        kind="note"
      />
      <FormField
        name="companyPhone"
        label={printed.companyPhone}
        kind="phone"
      />
    </FormSheet>
  );
}
