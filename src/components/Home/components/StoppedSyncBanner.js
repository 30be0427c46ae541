import MissingRecordsBanner from 'common/FirstSync/MissingRecordsBanner';
import {useMissingRecords} from 'hooks/useMissingRecords';
import {useSelector} from 'react-redux';
import {selectSync} from 'store/sync/slice';

/** For a first sync that stopped part-way. While one runs, the badge shows its progress. */
export default function StoppedSyncBanner() {
  const missing = useMissingRecords({ofReports: true});
  const {progress} = useSelector(selectSync);
  return progress ? null : <MissingRecordsBanner missing={missing} />;
}
