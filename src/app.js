import DoubleTapGuard from 'common/DoubleTapGuard/DoubleTapGuard';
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

export default function App() {
  const [{store, start}] = useState(createStore);
  const [db, setDb] = useState(null);

  useEffect(() => start(setDb), [start]);

  return (
    <Provider store={store}>
      <DatabaseContext value={db}>
        <SafeAreaProvider>
          <StatusBar barStyle="dark-content" />
          <DoubleTapGuard>
            <ErrorBoundary>
              <AppStack />
              <PromptDialog />
              <Toasts />
            </ErrorBoundary>
          </DoubleTapGuard>
        </SafeAreaProvider>
      </DatabaseContext>
    </Provider>
  );
}
