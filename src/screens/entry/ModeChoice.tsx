import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioButton } from 'react-native-radio-buttons-group';
import { Inert } from '../../components/Inert';
import { Tap } from '../../components/Tap';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { colors } from '../../constants/colors';
import type { ItemMode } from '../../gifts/entry/draft';
import { useStrings } from '../../hooks/store';

const MODES = ['perPerson', 'oneItem'] as const;

export function ModeChoice({
  value,
  onChange,
}: {
  value: ItemMode;
  onChange(mode: ItemMode): void;
}): ReactElement {
  const { entry } = useStrings();
  return (
    <View role="radiogroup" aria-label={entry.modesLabel}>
      {MODES.map(mode => (
        // The whole row is the control: the library's button is smaller than a thumb.
        <Tap
          key={mode}
          role="radio"
          aria-checked={mode === value}
          onPress={() => onChange(mode)}
          style={tw`flex-row items-center gap-3`}
        >
          <Inert>
            <RadioButton
              id={mode}
              selected={mode === value}
              color={colors.navy}
              containerStyle={tw`mx-0 my-0`}
            />
          </Inert>
          <Txt bold={mode === value} style={tw`flex-1`}>
            {entry.modes[mode]}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}
