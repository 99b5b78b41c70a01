import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Tap } from './Tap';
import { tw } from './tw';
import { Txt } from './Txt';

interface Props<T> {
  items: readonly T[];
  labelOf(item: T): string;
  onPick(item: T): void;
}

/** Suggestions that fill a field, on one line that runs to the screen's edges. */
export function Chips<T>({ items, labelOf, onPick }: Props<T>): ReactElement | null {
  return items.length === 0 ? null : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-4 grow-0`}
      contentContainerStyle={tw`gap-1.5 px-4`}
    >
      {items.map((item, index) => (
        <Tap key={index} onPress={() => onPick(item)} style={tw`justify-end pt-2`}>
          <Txt
            size="small"
            numberOfLines={1}
            style={tw`rounded-2xl border border-edge px-3 py-1.5`}
          >
            {labelOf(item)}
          </Txt>
        </Tap>
      ))}
    </ScrollView>
  );
}
