import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { pendingCount } from '../gifts/ledgers';
import { useBook, useStrings } from '../hooks/store';
import type { TabRoutes } from '../types/routes';
import { joinParts } from '../utils/text';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { COLUMN, tw } from './tw';
import { Txt } from './Txt';

const ICONS: Record<keyof TabRoutes, { active: IconName; idle: IconName }> = {
  Home: { active: 'home-variant', idle: 'home-variant-outline' },
  Returns: { active: 'swap-horizontal-bold', idle: 'swap-horizontal' },
  People: { active: 'account-multiple', idle: 'account-multiple-outline' },
  Settings: { active: 'cog', idle: 'cog-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const strings = useStrings();
  const { ledgers, bookId } = useBook();
  const margin = { paddingBottom: insets.bottom };
  return (
    <View style={[tw`border-t border-divider bg-white`, margin]}>
      <View role="tablist" style={tw`flex-row ${COLUMN}`}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const active = index === state.index;
          const color = active ? 'navy' : 'muted';
          const count = name === 'Returns' ? pendingCount(ledgers, bookId) : 0;
          return (
            <Tap
              key={route.key}
              role="tab"
              aria-selected={active}
              aria-label={joinParts(
                [strings.tabs[name], count > 0 && strings.home.pending(count)],
                ', ',
              )}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                if (!active) {
                  navigation.navigate(name);
                }
              }}
              style={tw`min-w-1/5 shrink grow items-center py-1.5`}
            >
              <Icon name={ICONS[name][active ? 'active' : 'idle']} color={color} size={24} />
              <Txt
                size="tab"
                bold={active}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={2}
              >
                {strings.tabs[name]}
              </Txt>
              {count > 0 && (
                <View style={tw`absolute left-1/2 top-0.5 ml-2 rounded-full bg-gold px-1.5`}>
                  <Txt size="tab" bold numberOfLines={1} maxFontSizeMultiplier={1.4}>
                    {count > 99 ? '99+' : count}
                  </Txt>
                </View>
              )}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
