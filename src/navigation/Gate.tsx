import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { tw } from '../components/tw';
import { colors } from '../constants/colors';
import { useAppState, useStrings } from '../hooks/store';
import { ImportFlow } from '../screens/overlays/ImportFlow';
import { ProSheet } from '../screens/overlays/ProSheet';
import { DamageScreen } from '../screens/recovery/DamageScreen';
import { ReopenButton, TroubleScreen } from '../screens/recovery/TroubleScreen';
import { AppStack } from './AppStack';

/** Shows the app only once its book is open, so a failed read never looks like an empty book. */
export function Gate(): ReactElement {
  const { recovery } = useStrings();
  const phase = useAppState(state => state.phase);
  switch (phase) {
    case 'loading':
      return (
        <ActivityIndicator
          aria-label={recovery.loading}
          size="large"
          color={colors.gold}
          style={tw`flex-1 bg-navy`}
        />
      );
    case 'damaged':
      return <DamageScreen />;
    case 'newer':
      return <TroubleScreen title={recovery.newerTitle} body={recovery.newerBody} />;
    case 'unreachable':
      return (
        <TroubleScreen title={recovery.unreachableTitle} body={recovery.unreachableBody}>
          <ReopenButton />
        </TroubleScreen>
      );
    case 'ready':
      return (
        <>
          <AppStack />
          <ProSheet />
          <ImportFlow />
        </>
      );
  }
}
