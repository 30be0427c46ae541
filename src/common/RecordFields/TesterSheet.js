import DateField from 'common/Field/DateField';
import Bound from 'common/Form/Bound';
import FormSheet from 'common/Form/FormSheet';
import {labels, printed, testerSchema} from 'domain/index';
import strings from 'localization/strings';
import {updateTester} from 'services/records/tester';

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
      <Bound name="name" label={labels.testerName} />
      <Bound name="licenceNo" label={labels.licenceNo} kind="code" />
      <Bound
        name="licenceExpiry"
        label={labels.licenceExpiry}
        as={DateField}
        optional
      />
      <Bound name="company" label={labels.company} />
      <Bound name="companyAddress" label={printed.companyAddress} kind="note" />
      <Bound name="companyPhone" label={printed.companyPhone} kind="phone" />
    </FormSheet>
  );
}
