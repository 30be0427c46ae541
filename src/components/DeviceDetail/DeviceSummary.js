import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import {Wrap} from 'common/Layout/Layout';
import ListRow from 'common/List/ListRow';
import Banner from 'common/Banner/Banner';
import DevicePills from 'containers/Pills/DevicePills';
import FormerBanner from 'containers/Former/FormerBanner';
import {useOneAtATime} from 'hooks/useOneAtATime';
import {formatDevice, formatSite, formatSiteDetail} from 'domain/index';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {ask} from 'services/prompts';
import {readSuccessor, restoreDevice} from 'services/records/entry/restoring';
import DeviceCard from './DeviceCard';
import ReadingsChart from './ReadingsChart';

const words = strings.device;

function ArchivedBanner({deviceId}) {
  const write = useWrite();
  const restore = useOneAtATime(() =>
    write(async db => {
      const successor = await readSuccessor(db, deviceId);
      const choice = successor
        ? await ask(words.askRestore(formatDevice(successor)))
        : 'both';
      if (choice) {
        await restoreDevice(
          db,
          deviceId,
          choice === 'swap' ? successor.id : null,
        );
      }
    }),
  );
  return (
    <Banner
      icon="archive-outline"
      title={words.archived}
      text={words.archivedText}>
      <Button label={words.restore} onPress={restore} />
    </Banner>
  );
}

/** All that the device's screen shows above its test history. */
export default function DeviceSummary({device}) {
  const navigation = useNavigation();
  const {id, siteId, site, archived} = device;
  return (
    <>
      {archived ? (
        <ArchivedBanner deviceId={id} />
      ) : (
        <Wrap>
          <DevicePills device={device} />
        </Wrap>
      )}
      <FormerBanner customer={device.customer} site={site} />
      <ListRow
        icon="map-marker-outline"
        title={formatSite(site)}
        lines={[formatSiteDetail(site), site.accessNotes]}
        onPress={() => navigation.push(ROUTES.site, {siteId})}
      />
      <DeviceCard device={device} />
      <ReadingsChart device={device} />
    </>
  );
}
