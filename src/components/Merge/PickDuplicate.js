import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import RecordPicker from 'containers/RecordPicker/RecordPicker';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {
  listCustomerCandidates,
  listDeviceCandidates,
  listSiteCandidates,
} from 'services/records/merging/candidates';
import {readRecord} from 'services/storage/reads';
import {formatRecord} from './mergeText';

const LISTS = {
  customer: listCustomerCandidates,
  site: listSiteCandidates,
  device: listDeviceCandidates,
};

export default function PickDuplicate({navigation, route}) {
  const {type, keptId} = route.params;
  const kept = useRead(readRecord, type, keptId);
  const title = strings.merge.pick[type];
  return isReady(kept) ? (
    <RecordPicker
      title={title}
      subtitle={formatRecord(type, kept.data)}
      type={type}
      list={LISTS[type]}
      except={keptId}
      onPick={({id}) =>
        navigation.push(ROUTES.merge, {type, keptId, otherId: id})
      }
    />
  ) : (
    <LoadingOrErrorScreen title={title} query={kept} />
  );
}
