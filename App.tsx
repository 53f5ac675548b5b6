import {useState, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';

import {NoticeBar} from 'components/NoticeBar';
import {getRuntime} from 'data/runtime';
import {RuntimeContext} from 'data/RuntimeContext';
import {useAppLifecycle} from 'hooks/useAppLifecycle';
import {TranslationProvider} from 'i18n';
import {Navigator} from 'scenes';
import {LoadingScene} from 'scenes/loading';
import {RecoveryScene} from 'scenes/recovery';
import type {Services} from 'services/types';
import {colors} from 'theme/colors';
import {
  createDoubleTapGuard,
  DoubleTapGuardContext,
} from 'touch/doubleTapGuard';

/** The ticker and the wake lock stay outside the error boundary, so alerts survive a render error. */
function LoadedApp(): ReactElement {
  const [doubleTapGuard] = useState(createDoubleTapGuard);
  useAppLifecycle();
  return (
    <DoubleTapGuardContext value={doubleTapGuard}>
      <ErrorBoundary FallbackComponent={RecoveryScene}>
        <Navigator />
        <NoticeBar />
      </ErrorBoundary>
    </DoubleTapGuardContext>
  );
}

export default function App({services}: {services: Services}): ReactElement {
  const runtime = getRuntime(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            <TranslationProvider>
              <PersistGate
                persistor={runtime.persistor}
                loading={<LoadingScene />}>
                <LoadedApp />
              </PersistGate>
            </TranslationProvider>
          </Provider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
