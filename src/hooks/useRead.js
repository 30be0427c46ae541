import {useNavigation} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  usePrefetchInfiniteQuery,
  usePrefetchQuery,
  useQuery,
} from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';
import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {isFullPage} from 'services/database/sql';
import {selectLocale} from 'store/locale/slice';
import {getQueryClient, LET_FINISH} from './queryClient';
import {useDatabase} from './useDatabase';

/** Long enough for the screen that was read ahead to open. */
const READ_AHEAD_MS = 2000;

// A bundler shortens functions' names, so they cannot serve as keys.
const getReadId = memoize(() => uniqueId());

// The library's own `stale` filter passes over a query that went stale while disabled.
const isBehind = ({state}) => state.isInvalidated || state.data === undefined;

const makeOptions = (db, read, args) => ({
  queryKey: [getReadId(read), ...args],
  queryFn: () => read(db, ...args),
});

const WHOLE = {useLibraryHook: useQuery, usePrefetch: usePrefetchQuery};
const PAGED = {
  useLibraryHook: useInfiniteQuery,
  usePrefetch: usePrefetchInfiniteQuery,
};

/**
 * Runs one of React Query's hooks for a screen. A screen behind others does not
 * read, and catches up when it is back. None opens on a stale copy.
 */
function useScreenQuery({useLibraryHook, usePrefetch}, options) {
  const client = getQueryClient(useDatabase());
  const navigation = useNavigation();
  // The same records read differently in another locale, so a change redraws them.
  useSelector(selectLocale);
  useEffect(
    () =>
      navigation.addListener('focus', () =>
        client.refetchQueries(
          {type: 'active', predicate: isBehind},
          LET_FINISH,
        ),
      ),
    [navigation, client],
  );
  const [openedStale] = useState(
    () => client.getQueryState(options.queryKey)?.isInvalidated,
  );
  // The hook would start a new read only once the screen is drawn. This way SQLite works meanwhile.
  usePrefetch(options, client);
  const query = useLibraryHook(
    {
      ...options,
      // Focus is not state, or leaving a screen would redraw it.
      enabled: () => navigation.isFocused(),
      placeholderData: keepPreviousData,
    },
    client,
  );
  return openedStale && !query.isFetchedAfterMount && !query.isPlaceholderData
    ? {}
    : query;
}

/** Makes a screen's read before the screen opens, so that it is drawn once and with no spinner. */
export const readAhead = (db, read, ...args) =>
  getQueryClient(db).prefetchQuery({
    ...makeOptions(db, read, args),
    gcTime: READ_AHEAD_MS,
  });

/** Runs `read(db, ...args)`, and again whenever the records change. */
export const useRead = (read, ...args) =>
  useScreenQuery(WHOLE, makeOptions(useDatabase(), read, args));

/** The same for the test form, which need not read again as its own draft is written. */
export const useReadBesideDraft = (read, ...args) =>
  useScreenQuery(WHOLE, {
    ...makeOptions(useDatabase(), read, args),
    meta: {besideDraft: true},
  });

/** The same for `list(db, {...filter, page})`, a page at a time. */
export function usePages(list, filter = {}) {
  const db = useDatabase();
  const query = useScreenQuery(PAGED, {
    queryKey: [getReadId(list), 'pages', filter],
    queryFn: ({pageParam: page}) => list(db, {...filter, page}),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (isFullPage(last) ? pages.length : null),
  });
  const {data, error, refetch, hasNextPage, fetchNextPage} = query;
  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    error,
    refetch,
    async readMore() {
      // A query makes one read at a time, and the first call may only join one under way.
      const after = hasNextPage && (await fetchNextPage(LET_FINISH));
      if (after?.hasNextPage && after.data.pages.length === data.pages.length) {
        await fetchNextPage(LET_FINISH);
      }
    },
  };
}
