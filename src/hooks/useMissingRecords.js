import {readMissing} from 'services/storage/syncState';
import {useRead} from './useRead';

/** What `readMissing` gives. Earlier reports count only on a screen that is `ofReports`. */
export function useMissingRecords({ofReports = false} = {}) {
  const {data = null} = useRead(readMissing);
  return data === 'earlierReports' && !ofReports ? null : data;
}
