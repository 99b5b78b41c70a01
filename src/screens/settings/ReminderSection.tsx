import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Inert } from '../../components/Inert';
import { ReminderAdvice } from '../../components/ReminderAdvice';
import { Tap } from '../../components/Tap';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { colors } from '../../constants/colors';
import { useActions, useAppState, useStrings } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';

const TRACK = { false: colors.outline, true: colors.navy };
const THUMB = { thumbColor: colors.white, activeThumbColor: colors.white };

export function ReminderSection(): ReactElement {
  const text = useStrings().reminders;
  const { reminders } = useActions();
  const attempt = useAttempt();
  const on = useAppState(state => state.shelf.settings.notificationsOn);
  return (
    <>
      <Tap
        role="switch"
        aria-checked={on}
        aria-label={text.toggle}
        accessibilityHint={text.explanation}
        onPress={() => attempt(() => reminders.turn(!on))}
        style={tw`flex-row items-center gap-3 bg-white px-4 py-2`}
      >
        <Icon name="bell-outline" color="navy" />
        <View style={tw`flex-1`}>
          <Txt bold>{text.toggle}</Txt>
          <Txt size="small" color="muted">
            {text.explanation}
          </Txt>
        </View>
        <Inert>
          <Switch value={on} trackColor={TRACK} {...THUMB} />
        </Inert>
      </Tap>
      <ReminderAdvice />
    </>
  );
}
