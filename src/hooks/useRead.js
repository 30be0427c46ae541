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
function useOptions(read, args, run) {
  const db = useDatabase();
  return {
    queryKey: [useId(), idOf(read), args],
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    async queryFn({client, queryKey, pageParam}) {
      const revision = db.revision();
      const data = await run(db, pageParam);
      // React Query ignores an invalidation that comes during a first read.
      if (revision !== db.revision()) {
        setTimeout(() => client.invalidateQueries({queryKey}));
      }
      return data;
    },
  };
}

const readHook = meta =>
  function useReadHook(read, ...args) {
    return useQuery({...useOptions(read, args, db => read(db, ...args)), meta});
  };

/** Runs `read(db, ...args)`, and again whenever the records change. */
export const useRead = readHook({});

/** The same for the test form, which need not read again as its own draft is typed. */
export const useReadBesideDraft = readHook({ignoresTyping: true});

/** The same for `list(db, {...filter, page})`, a page at a time. */
export function usePages(list, filter = {}) {
  const {data, error, refetch, hasNextPage, fetchNextPage} = useInfiniteQuery({
    ...useOptions(list, filter, (db, page) => list(db, {...filter, page})),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (isFullPage(last) ? pages.length : null),
  });
  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    error,
    refetch,
    async readMore() {
      // Asked for during another read, the next page is not fetched; so it is asked for again.
      const after =
        hasNextPage && (await fetchNextPage({cancelRefetch: false}));
      if (
        after &&
        after.hasNextPage &&
        after.data.pages.length === data.pages.length
      ) {
        await fetchNextPage({cancelRefetch: false});
      }
    },
  };
}
