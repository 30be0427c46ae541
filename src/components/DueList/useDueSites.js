import {usePages} from 'hooks/useRead';
import takeRight from 'lodash/takeRight';
import {useCallback, useRef} from 'react';
import {listDueSites} from 'services/records/due/lists';

// Each is two of a query's 999 parameters.
const MAX_KEPT = 200;

/**
 * The pages of a due list, and `keepPlace(row)`: testing a site's first device
 * changes its date, and it should still be where the tester left it.
 */
export function useDueSites(filter) {
  // Not part of the filter, since a new filter starts again from the first page.
  const kept = useRef([]);
  const list = useCallback(
    (db, wanted) =>
      listDueSites(db, {
        ...wanted,
        keptDates: Object.fromEntries(takeRight(kept.current, MAX_KEPT)),
      }),
    [],
  );
  function keepPlace({id, firstDue}) {
    if (!kept.current.some(([siteId]) => siteId === id)) {
      kept.current.push([id, firstDue]);
    }
  }
  return {pages: usePages(list, filter), keepPlace};
}
