import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { ignore } from '../utils/async';
import { Inert } from './Inert';
import { tw } from './tw';

const CountContext = createContext<(update: (count: number) => number) => void>(ignore);

/**
 * Overlays are drawn in the app's own tree, not in native modals: iOS drops a modal that opens
 * while another is open or closing, and a modal would hide the toasts.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [count, setCount] = useState(0);
  return (
    <CountContext value={setCount}>
      <PortalProvider>
        <Inert when={count > 0} style={tw`flex-1`}>
          {children}
        </Inert>
      </PortalProvider>
    </CountContext>
  );
}

interface Props {
  label: string;
  /** Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/** Covers the whole app for as long as it is mounted. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const setCount = useContext(CountContext);
  const onBack = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    setCount(count => count + 1);
    const back =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', onBack) : null;
    return () => {
      back?.remove();
      setCount(count => count - 1);
    };
  }, [setCount]);
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={tw`absolute inset-0`}
      >
        {children}
      </View>
    </Portal>
  );
}
