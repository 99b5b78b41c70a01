import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { tw } from './tw';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  /** What the row chooses, for screen readers. */
  name: string;
  value: string;
  oneLine?: boolean;
  onPress?(): void;
}

/** A pale row under the header that shows a choice and opens its chooser. */
export function SelectorRow({ icon, name, value, oneLine, onPress }: Props): ReactElement {
  const box = tw`min-h-11 flex-row items-center gap-2 border-b border-edge py-1`;
  const content = (
    <>
      <Icon name={icon} size={20} />
      <Txt bold numberOfLines={oneLine ? 1 : undefined} style={tw`flex-1`}>
        {value}
      </Txt>
    </>
  );
  return (
    <View style={tw`bg-band px-4`}>
      {onPress ? (
        <Tap aria-label={`${name}: ${value}`} onPress={onPress} style={box}>
          {content}
          <Icon name="chevron-down" />
        </Tap>
      ) : (
        <View style={box}>{content}</View>
      )}
    </View>
  );
}
