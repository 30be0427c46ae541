import Pill from 'common/Pill/Pill';
import {daysUntil, getFilingDeadline} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';

/** The days left to file a report, where its authority sets a deadline. */
export default function DeadlinePill({report, authority}) {
  const today = useToday();
  const deadline = getFilingDeadline(report, authority);
  if (!deadline) {
    return null;
  }
  const days = daysUntil(deadline, today);
  return (
    <Pill
      label={strings.filing.deadline(days)}
      tone={days > 0 ? 'neutral' : 'caution'}
      icon={days < 0 ? 'calendar-alert' : 'calendar-clock'}
    />
  );
}
