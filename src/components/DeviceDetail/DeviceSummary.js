import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import {FactCard} from 'common/Card/Card';
import {Share, Wrap} from 'common/Layout/Layout';
import ListRow from 'common/List/ListRow';
import Notice from 'common/Notice/Notice';
import {DuePill, ResultPill} from 'common/Pill/Pill';
import {Heading} from 'common/Text/Text';
import {describeDevice, formatAddress, formatSite} from 'domain/index';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {setArchived} from 'services/records/devices';

const words = strings.device;

/** All that the device's screen shows above its test history. */
export default function DeviceSummary({device}) {
  const navigation = useNavigation();
  const write = useWrite();
  const {id: deviceId, siteId, site, archived} = device;
  const openForm = mode => () =>
    navigation.push(ROUTES.deviceForm, {siteId, deviceId, mode});
  const toggleArchived = () => write(setArchived, deviceId, !archived);
  return (
    <>
      {archived ? (
        <Notice
          icon="archive-outline"
          title={words.archived}
          text={words.archivedText}>
          <Button label={words.restore} onPress={toggleArchived} />
        </Notice>
      ) : (
        <Wrap>
          <DuePill dueOn={device.nextDue} />
          <ResultPill result={device.lastResult} />
        </Wrap>
      )}
      <ListRow
        icon="map-marker-outline"
        title={formatSite(site)}
        lines={[formatAddress(site), site.accessNotes]}
        onPress={() => navigation.push(ROUTES.site, {siteId})}
      />
      <FactCard
        {...describeDevice(device)}
        aside={
          <Button
            kind="plain"
            label={strings.edit}
            onPress={openForm('edit')}
          />
        }>
        {archived ? null : (
          <Share>
            <Button
              kind="plain"
              icon="swap-horizontal"
              label={words.replace}
              onPress={openForm('replace')}
            />
            <Button
              kind="plain"
              icon="archive-outline"
              label={words.archive}
              onPress={toggleArchived}
            />
          </Share>
        )}
      </FactCard>
      <Heading>{words.history}</Heading>
    </>
  );
}
