import Banner from 'common/Banner/Banner';
import PermissionButton from 'containers/PermissionButton/PermissionButton';
import {useMailObstacle} from 'hooks/useMailObstacle';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {useSelector} from 'react-redux';
import {hasDueDates} from 'services/reminders/targets';
import {selectReminders} from 'store/reminders/slice';

const words = strings.reminders;

/** Once there is a due date, asks for notifications, or says why no reminder can come. */
export default function ReminderBanner() {
  const {permission, failure} = useSelector(selectReminders);
  const {data: needed} = useRead(hasDueDates);
  const obstacle = useMailObstacle();
  if (failure) {
    return <Banner tone="fail" title={words.notScheduled} text={failure} />;
  }
  const isUnreachable =
    obstacle && ['denied', 'unsupported'].includes(permission);
  const banner =
    isUnreachable && needed
      ? {
          title: words.unreachable,
          text: `${words.noNotifications[permission]} ${words.obstacles[obstacle]}`,
        }
      : words.banners[permission];
  return banner && (needed || permission === 'denied') ? (
    <Banner tone="caution" icon="bell-outline" {...banner}>
      {permission === 'unsupported' ? null : (
        <PermissionButton permission={permission} />
      )}
    </Banner>
  ) : null;
}
