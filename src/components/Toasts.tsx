import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStrings } from '../hooks/store';
import { joinParts } from '../utils/text';
import { useSpoken } from './Announcement';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { COLUMN, tw } from './tw';
import { Txt } from './Txt';

/** Leaves the header's buttons in reach. */
const BELOW_HEADER = 56;

function ToastCard({ type, text1, text2, hide }: ToastConfigParams<unknown>): ReactElement {
  const strings = useStrings();
  const failed = type === 'error';
  useSpoken(joinParts([text1, text2], '\n'));
  return (
    <View style={tw`px-3 ${COLUMN}`}>
      <View
        style={tw`flex-row items-start gap-2 rounded-lg pl-3 ${failed ? 'bg-danger' : 'bg-ink'}`}
      >
        <View style={tw`pt-3`}>
          <Icon name={failed ? 'alert-circle-outline' : 'check-circle-outline'} color="white" />
        </View>
        <View role="alert" style={tw`flex-1 py-2.5`}>
          <Txt bold color="white">
            {text1}
          </Txt>
          {Boolean(text2) && (
            <Txt size="small" color="white">
              {text2}
            </Txt>
          )}
        </View>
        <IconButton icon="close" color="white" label={strings.buttons.close} onPress={hide} />
      </View>
    </View>
  );
}

const AT_ONCE = { type: 'timing', duration: 0 } as const;
const card: ToastConfig[string] = params => params.isVisible && <ToastCard {...params} />;
const CONFIG: ToastConfig = { success: card, error: card };

export function Toasts(): ReactElement {
  return (
    <Toast
      config={CONFIG}
      animationConfig={AT_ONCE}
      swipeable={false}
      topOffset={useSafeAreaInsets().top + BELOW_HEADER}
    />
  );
}
