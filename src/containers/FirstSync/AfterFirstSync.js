import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import EmptyState from 'common/EmptyState/EmptyState';
import strings from 'localization/strings';
import {useDispatch, useSelector} from 'react-redux';
import {selectArrived, selectSync, syncRequested} from 'store/sync/slice';

const words = strings.sync;

function NotArrived() {
  const dispatch = useDispatch();
  const {failure, running, progress} = useSelector(selectSync);
  return failure && !progress ? (
    <EmptyState
      icon="cloud-off-outline"
      title={words.first.failed}
      text={`${failure.message} ${words.first.meanwhile}`}>
      <Button
        icon="sync"
        label={running ? words.checking : strings.retry}
        disabled={running}
        onPress={() => dispatch(syncRequested())}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="cloud-download-outline"
      title={words.first.waiting}
      text={words.first.meanwhile}
    />
  );
}

/**
 * With only a part of the records, a list is short, an import doubles and a site
 * looks unused. So until all have arrived, this says so in its children's place.
 * The stack puts it around every screen but those of `OPEN_DURING_FIRST_SYNC`.
 */
export default function AfterFirstSync({Frame = Card, children}) {
  const arrived = useSelector(selectArrived);
  if (arrived === null) {
    return null;
  }
  return arrived ? (
    children
  ) : (
    <Frame>
      <NotArrived />
    </Frame>
  );
}
