import { useEffect, type ReactElement } from 'react';
import { AppState, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Boundary } from './src/components/Boundary';
import { OverlayHost } from './src/components/Overlay';
import { TextScaleProvider } from './src/components/TextScale';
import { Toasts } from './src/components/Toasts';
import { StoreContext } from './src/hooks/store';
import { Gate } from './src/navigation/Gate';
import { ProgressOverlay } from './src/screens/overlays/ProgressOverlay';
import { CrashScreen } from './src/screens/recovery/TroubleScreen';
import type { Services } from './src/services';
import { createAppStore } from './src/store';
import { remember } from './src/utils/collections';

/** Android can mount the app anew in a living process, and storage must keep a single writer. */
const storeFor = remember((services: Services) => {
  const store = createAppStore(services);
  // Storage is read while the first frame is drawn.
  void store.actions.lifecycle.open();
  return store;
});

const renderCrash = (retry: () => void): ReactElement => <CrashScreen onRetry={retry} />;

export default function App({ services }: { services: Services }): ReactElement {
  const store = storeFor(services);

  useEffect(() => {
    void store.wake();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void store.wake();
      }
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <StoreContext value={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <TextScaleProvider>
            <OverlayHost>
              <Boundary fallback={renderCrash}>
                <Gate />
              </Boundary>
              <ProgressOverlay />
            </OverlayHost>
            <Toasts />
          </TextScaleProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoreContext>
  );
}
