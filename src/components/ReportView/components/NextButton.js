import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import {formatDevice, formatSite, formatTime, joinParts} from 'domain/index';
import {useStartTest} from 'hooks/useStartTest';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';

/** Where the button leads, or '' if that is the picker. */
export function describeNext({nextDevice, nextVisit}) {
  if (nextDevice) {
    return joinParts(
      [nextDevice.locationDesc, formatDevice(nextDevice)],
      ' · ',
    );
  }
  const {booking, site, customer} = nextVisit ?? {};
  return booking
    ? joinParts(
        [
          booking.time && formatTime(booking.time),
          formatSite(site),
          customer.name,
        ],
        ' · ',
      )
    : '';
}

/** Starts the test of the site's next device. After the last, it opens the day's next site, or else the picker. */
export default function NextButton({round: {nextDevice, nextVisit}}) {
  const navigation = useNavigation();
  const startTest = useStartTest({replace: true});
  function leaveSite() {
    navigation.popToTop();
    if (nextVisit) {
      navigation.navigate(ROUTES.site, {
        list: 'booked',
        siteId: nextVisit.site.id,
      });
    } else {
      navigation.navigate(ROUTES.pickDevice);
    }
  }
  return (
    <Button
      kind="filled"
      icon="arrow-right"
      label={
        nextVisit && !nextDevice
          ? strings.booking.nextSite
          : strings.report.nextDevice
      }
      onPress={
        nextDevice ? () => startTest({deviceId: nextDevice.id}) : leaveSite
      }
    />
  );
}
