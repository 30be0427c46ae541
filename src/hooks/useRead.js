import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';
import {useId, useMemo} from 'react';
import {isFullPage} from 'services/database/sql';
import {useDatabase} from './useDatabase';

const idOf = memoize(() => uniqueId());

/**
 * Each use has its own cache entry, so a screen never opens on another's stale
 * copy. A screen behind others does not read; it catches up when it is back.
 */
function useSharedOptions(read, args) {
  return {
    queryKey: [useId(), idOf(read), args],
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  };
}

/** Runs `read(db, ...args)`, and again whenever the records change. */
export function useRead(read, ...args) {
  const db = useDatabase();
  return useQuery({
    ...useSharedOptions(read, args),
    queryFn: () => read(db, ...args),
  });
}

/** The same for `list(db, {...filter, page})`, a page at a time. */
export function usePages(list, filter = {}) {
  const db = useDatabase();
  const {data, error, refetch, hasNextPage, isFetching, fetchNextPage} =
    useInfiniteQuery({
      ...useSharedOptions(list, filter),
      queryFn: ({pageParam}) => list(db, {...filter, page: pageParam}),
      initialPageParam: 0,
      getNextPageParam: (last, pages) =>
        isFullPage(last) ? pages.length : null,
    });
  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    error,
    refetch,
    readMore: () => hasNextPage && fetchNextPage({cancelRefetch: !isFetching}),
  };
}
