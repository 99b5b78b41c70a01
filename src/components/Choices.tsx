import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldLabel } from './Field';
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
    <View>
      <FieldLabel text={props.label} />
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
                'min-w-[30%] max-w-full grow items-center justify-center rounded border px-1',
                chosen ? 'border-navy bg-navy' : 'border-outline bg-white',
              )}
            >
              <Txt bold={chosen} color={chosen ? 'white' : 'ink'}>
                {props.names[option]}
              </Txt>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
