import {QueryClient} from '@tanstack/react-query';
import memoize from 'lodash/memoize';

// Queries read the phone's own SQLite: they run offline, and go stale only
// when it is written to.
const DEFAULTS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
};

/** A read is left to finish, or the many writes of a long pull would starve it. */
export const LET_FINISH = {cancelRefetch: false};

function refresh(client, {ofDraft}) {
  const predicate = ({meta}) => !(ofDraft && meta?.besideDraft);
  const underWay = client
    .getQueryCache()
    .findAll({predicate, fetchStatus: 'fetching'});
  client.invalidateQueries({refetchType: 'none'});
  client.refetchQueries({predicate, type: 'active'}, LET_FINISH);
  // Those may have read from before the write.
  for (const {promise, queryKey} of underWay) {
    Promise.allSettled([promise]).then(() =>
      client.invalidateQueries({queryKey, exact: true}, LET_FINISH),
    );
  }
}

/** Each account's database has a client of its own, which its writes keep fresh. */
export const getQueryClient = memoize(db => {
  const client = new QueryClient({defaultOptions: {queries: DEFAULTS}});
  db.subscribe(news => news.unseen || refresh(client, news));
  return client;
});
getQueryClient.cache = new WeakMap();
