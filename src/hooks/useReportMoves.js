import {useEffect} from 'react';
import {useDatabase} from './useDatabase';
import {useLatest} from './useLatest';

/**
 * Where two phones wrote one report, sync keeps this phone's under a new id.
 * `onMoved` hears of each `{from, to, cause}`, so that a screen can follow its own.
 */
export function useReportMoves(onMoved) {
  const db = useDatabase();
  const listener = useLatest(({moved = []}) => moved.forEach(onMoved));
  useEffect(() => db.subscribe(listener), [db, listener]);
}
