import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import RecordPicker from 'containers/RecordPicker/RecordPicker';
import {formatDevice, formatSite, isFormerPlace} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {useState} from 'react';
import {readListedDevice} from 'services/records/entry/devices';
import {moveDevice} from 'services/records/entry/moves';
import {listSiteCandidates} from 'services/records/merging/candidates';
import MoveSheet from './MoveSheet';

const words = strings.move;

export default function MoveDevice({navigation, route}) {
  const stored = useRead(readListedDevice, route.params.deviceId);
  const [site, setSite] = useState(null);
  if (!isReady(stored)) {
    return <LoadingOrErrorScreen title={words.deviceTitle} query={stored} />;
  }
  const device = stored.data;
  return (
    <RecordPicker
      title={words.deviceTitle}
      subtitle={formatDevice(device)}
      type="site"
      list={listSiteCandidates}
      except={device.siteId}
      onPick={setSite}>
      {site ? (
        <MoveSheet
          title={words.confirmDevice(formatSite(site))}
          note={words.deviceNote}
          formerName={
            isFormerPlace({site, customer: site.customer}) && formatSite(site)
          }
          accountNumbers={[device.accountNo]}
          values={{keepAccountNo: site.customerId === device.customer.id}}
          save={(db, options) => moveDevice(db, device.id, site.id, options)}
          onSaved={navigation.goBack}
          onClose={() => setSite(null)}
        />
      ) : null}
    </RecordPicker>
  );
}
