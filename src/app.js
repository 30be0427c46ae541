import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import ErrorBoundary from 'common/ErrorBoundary/ErrorBoundary';
import PromptDialog from 'common/PromptDialog/PromptDialog';
import Toasts from 'common/Toasts/Toasts';
import {DatabaseContext} from 'hooks/useDatabase';
import AppStack from 'navigation/AppStack';
import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {createStore} from 'store/index';

// Queries read the phone's own SQLite: they run offline, and go stale only
// when it is written to.
const QUERY_DEFAULTS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
};

export default function App() {
  const [{store, start}] = useState(createStore);
  const [queries] = useState(
    () => new QueryClient({defaultOptions: {queries: QUERY_DEFAULTS}}),
  );
  const [db, setDb] = useState(null);

  useEffect(() => start(setDb), [start]);

  useEffect(
    () =>
      db?.subscribe(({ofDraft, unseen}) => {
        if (!unseen) {
          queries.invalidateQueries({
            predicate: ({meta}) => !(ofDraft && meta?.besideDraft),
          });
        }
      }),
    [db, queries],
  );

  return (
    <Provider store={store}>
      <QueryClientProvider client={queries}>
        <DatabaseContext value={db}>
          <SafeAreaProvider>
            <StatusBar barStyle="dark-content" />
            <ErrorBoundary>
              <AppStack />
              <PromptDialog />
              <Toasts />
            </ErrorBoundary>
          </SafeAreaProvider>
        </DatabaseContext>
      </QueryClientProvider>
    </Provider>
  );
}
