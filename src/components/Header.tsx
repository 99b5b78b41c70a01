import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { go } from '../hooks/go';
import { useStrings } from '../hooks/store';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { COLUMN, tw } from './tw';
import { Txt } from './Txt';

export interface HeaderProps {
  title: string;
  back?: boolean;
  onTitlePress?(): void;
  tools?: ReactNode;
}

export function Header({ title, back, onTitlePress, tools }: HeaderProps): ReactElement {
  const strings = useStrings();
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  const heading = (
    <Txt role="heading" size="heading" bold color="white" numberOfLines={2} style={tw`shrink`}>
      {title}
    </Txt>
  );
  return (
    <View style={[tw`bg-navy`, insets]}>
      <View style={tw`min-h-13 flex-row items-center px-1.5 py-1 ${COLUMN}`}>
        {back && (
          <IconButton
            icon="chevron-left"
            color="white"
            label={strings.buttons.back}
            onPress={go.back}
          />
        )}
        <View style={tw.style('flex-1 flex-row', !back && 'pl-2.5')}>
          {onTitlePress ? (
            <Tap onPress={onTitlePress} style={tw`shrink flex-row items-center gap-1`}>
              {heading}
              <Icon name="chevron-down" color="white" />
            </Tap>
          ) : (
            heading
          )}
        </View>
        {tools}
      </View>
    </View>
  );
}
