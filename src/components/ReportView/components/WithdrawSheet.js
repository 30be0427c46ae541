import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import WaitingEmailBanner from 'containers/Sending/WaitingEmailBanner';
import {Body, Small} from 'common/Text/Text';
import {withdrawalSchema} from 'domain/index';
import strings from 'localization/strings';
import {toast} from 'services/prompts';
import {newWithdrawal, saveWithdrawal} from 'services/records/reports/reports';

const words = strings.report.withdrawal;

export default function WithdrawSheet({report, onClose}) {
  return (
    <FormSheet
      title={words.title}
      action={words.action}
      schema={withdrawalSchema}
      values={newWithdrawal(report)}
      save={saveWithdrawal}
      onSaved={() => toast(words.done)}
      onClose={onClose}>
      <Body>{words.text}</Body>
      <WaitingEmailBanner reportId={report.id} number={report.frozen.number} />
      <FormField name="reason" label={words.reason} required />
      <Small>{words.resend}</Small>
    </FormSheet>
  );
}
