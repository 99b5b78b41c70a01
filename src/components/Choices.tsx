import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { tw } from './tw';
import { Txt } from './Txt';

interface Props<T extends string> {
  label: string;
  options: readonly T[];
  names: Record<T, string>;
  value: T;
  onChange(value: T): void;
}

/** One of a few options, all in view. */
export function Choices<T extends string>(props: Props<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={tw`flex-row flex-wrap gap-2`}>
      {props.options.map(option => {
        const chosen = option === props.value;
        return (
          <Tap
            key={option}
            role="radio"
            aria-checked={chosen}
            onPress={() => props.onChange(option)}
            style={tw.style(
              'min-w-[30%] max-w-full grow flex-row items-center justify-center gap-1 rounded border px-1',
              chosen ? 'border-navy bg-navy' : 'border-outline bg-white',
            )}
          >
            {chosen && <Icon name="check" color="white" size={16} />}
            <Txt bold={chosen} color={chosen ? 'white' : 'ink'} style={tw`shrink`}>
              {props.names[option]}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}
