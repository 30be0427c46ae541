import Banner from 'common/Banner/Banner';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import WaitingEmailBanner from 'containers/Sending/WaitingEmailBanner';
import {Body, Small} from 'common/Text/Text';
import {formatDay, withdrawalSchema} from 'domain/index';
import strings from 'localization/strings';
import {toast} from 'services/prompts';
import {newWithdrawal, saveWithdrawal} from 'services/records/reports/reports';

const words = strings.report.withdrawal;

export default function WithdrawSheet({report, history, onClose}) {
  const [latest, previous] = [...history.standing].reverse();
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
      {latest?.id === report.id && previous?.result === 'fail' && (
        <Banner
          tone="caution"
          text={words.failureStands(formatDay(previous.testDate))}
        />
      )}
      <WaitingEmailBanner reportId={report.id} number={report.frozen.number} />
      <FormField name="reason" label={words.reason} required />
      <Small>{words.resend}</Small>
    </FormSheet>
  );
}
