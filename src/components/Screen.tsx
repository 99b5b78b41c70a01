import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';
import { COLUMN, tw } from './tw';

interface Props extends HeaderProps {
  /** The screen hides the tab bar, so it keeps clear of the home bar itself. */
  coversTabs?: boolean;
  ground?: 'white' | 'page';
  children?: ReactNode;
}

export function Screen({ coversTabs, ground = 'white', children, ...header }: Props): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  const insets = { paddingLeft: left, paddingRight: right, paddingBottom: coversTabs ? bottom : 0 };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar's margin, which would otherwise be left above it.
      keyboardVerticalOffset={-insets.paddingBottom}
      style={tw`flex-1 bg-${ground}`}
    >
      <Header {...header} />
      <View style={[tw`flex-1 ${COLUMN}`, insets]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** Pinned below a screen's scrolling part. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={tw`flex-row items-center gap-3 border-t border-edge bg-white px-4 py-2`}>
      {children}
    </View>
  );
}
