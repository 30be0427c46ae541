import {useNavigation} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';
import {useEffect, useId, useMemo} from 'react';
import {isFullPage} from 'services/database/sql';
import {useDatabase} from './useDatabase';

const idOf = memoize(() => uniqueId());

const isBehind = ({state}) => state.isInvalidated || state.data === undefined;

/**
 * Gives the `enabled` option: a screen behind others does not read, and catches
 * up when it is back. Focus is not state, or leaving a screen would redraw it.
 */
function useWhileInFront(owner) {
  const navigation = useNavigation();
  const client = useQueryClient();
  useEffect(
    () =>
      navigation.addListener('focus', () =>
        client.invalidateQueries(
          {queryKey: [owner], predicate: isBehind},
          {cancelRefetch: false},
        ),
      ),
    [navigation, client, owner],
  );
  return () => navigation.isFocused();
}

/** Each use has its own cache entry, so a screen never opens on another's stale copy. */
function useOptions(read, args, run) {
  const db = useDatabase();
  const owner = useId();
  return {
    queryKey: [owner, idOf(read), args],
    enabled: useWhileInFront(owner),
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

const readEarly = new Map();

/** Makes a screen's read before the screen opens, so that it is drawn once and with no spinner. */
export async function readAhead(db, read, ...args) {
  const key = [db.accountId, db.revision(), args];
  // If it fails, the screen reads for itself and shows why.
  const data = await read(db, ...args).catch(() => undefined);
  readEarly.set(read, {key, data});
}

function takeEarly(db, read, args) {
  const {key, data} = readEarly.get(read) ?? {};
  readEarly.delete(read);
  return isEqual(key, [db.accountId, db.revision(), args]) ? data : undefined;
}

const readHook = meta =>
  function useReadHook(read, ...args) {
    const db = useDatabase();
    return useQuery({
      ...useOptions(read, args, () => read(db, ...args)),
      initialData: () => takeEarly(db, read, args),
      meta,
    });
  };

/** Runs `read(db, ...args)`, and again whenever the records change. */
export const useRead = readHook({});

/** The same for the test form, which need not read again as its own draft is written. */
export const useReadBesideDraft = readHook({besideDraft: true});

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
