import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {useDispatch, useSelector} from 'react-redux';
import {haveRecordsArrived} from 'services/storage/syncState';
import {selectSync, syncRequested} from 'store/sync/slice';

const words = strings.sync.first;

function NotArrived() {
  const dispatch = useDispatch();
  const {failure, running} = useSelector(selectSync);
  return failure ? (
    <EmptyState
      icon="cloud-off-outline"
      title={words.failed}
      text={`${failure.message} ${words.meanwhile}`}>
      <Button
        icon="sync"
        label={running ? strings.sync.checking : strings.retry}
        disabled={running}
        onPress={() => dispatch(syncRequested())}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="cloud-download-outline"
      title={words.waiting}
      text={words.meanwhile}
    />
  );
}

/** Goes around an empty state, which is true only once the account's records have arrived. */
export default function FirstSync({children}) {
  const {data: arrived} = useRead(haveRecordsArrived);
  if (arrived === undefined) {
    return null;
  }
  return arrived ? children : <NotArrived />;
}
