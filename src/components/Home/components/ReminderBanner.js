import Banner from 'common/Banner/Banner';
import PermissionButton from 'containers/PermissionButton/PermissionButton';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {useSelector} from 'react-redux';
import {hasDueDates} from 'services/reminders/targets';
import {selectReminders} from 'store/reminders/slice';

const words = strings.reminders;

/** Asks, with the reason, once there is a due date to be reminded of. */
export default function ReminderBanner() {
  const {permission, failure} = useSelector(selectReminders);
  const {data: needed} = useRead(hasDueDates);
  if (failure) {
    return <Banner tone="fail" title={words.notScheduled} text={failure} />;
  }
  const banner = words.banners[permission];
  return banner && (needed || permission === 'denied') ? (
    <Banner tone="caution" icon="bell-outline" {...banner}>
      <PermissionButton permission={permission} />
    </Banner>
  ) : null;
}
