import {useRead} from 'hooks/useRead';
import {useMemo, useState} from 'react';

const listNothing = async () => [];

function toggled(ids, id) {
  const next = new Set(ids);
  if (!next.delete(id)) {
    next.add(id);
  }
  return next;
}

/**
 * The rows chosen in a `List`. `listIds(db, filter)` gives the id of every row, loaded
 * or not. Only what was picked is kept, so a row that arrives later is never chosen,
 * and `ids` leaves out a row that has left the list. Choosing is off until `start`,
 * unless the list opens with the ids in `initial`: then it stays on.
 */
export function useChoice(listIds, filter, initial) {
  const [picked, setPicked] = useState(() => initial && new Set(initial));
  const query = useRead(picked ? listIds : listNothing, picked ? filter : null);
  // A query draws the screen again for any part of it that was looked at.
  const listed = picked && !query.isPlaceholderData ? query.data : undefined;
  const ids = useMemo(
    () => listed?.filter(id => picked?.has(id)) ?? [],
    [listed, picked],
  );
  return {
    ids,
    picked,
    error: query.error,
    isOn: Boolean(picked),
    total: listed?.length,
    start: () => setPicked(new Set()),
    stop: () => setPicked(initial && new Set()),
    toggle: id => setPicked(before => toggled(before, id)),
    chooseAll: () => setPicked(new Set(listed)),
  };
}
