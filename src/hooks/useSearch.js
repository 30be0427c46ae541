import memoize from 'lodash/memoize';
import {useDeferredValue} from 'react';
import {usePages} from './useRead';

/** As many rows as show above the keyboard. */
const FIRST_ROWS = 4;

const withFoundBy = memoize(list => async (db, filter) => {
  const rows = await list(db, filter);
  return rows.map(row => ({...row, foundBy: filter.search}));
});

/** `usePages` for a filter with a `search`. The first rows of a new answer are drawn before the rest. */
export function useSearch(list, filter) {
  const pages = usePages(withFoundBy(list), filter);
  const answered = pages.data?.[0]?.foundBy;
  return useDeferredValue(answered) === answered
    ? pages
    : {...pages, data: pages.data?.slice(0, FIRST_ROWS), readMore: undefined};
}
