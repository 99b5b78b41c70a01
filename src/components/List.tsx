import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { tw } from './tw';

/** Draws only the rows near the screen, so that its cost does not grow with its data. */
export function List<T>(props: FlatListProps<T> & { ref?: Ref<FlatList<T>> }): ReactElement {
  return (
    <FlatList
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      // On Android, clipping takes the focus from a field in the list's header.
      removeClippedSubviews={false}
      style={tw`flex-1`}
      {...props}
    />
  );
}

/** For lists that change as the user types: refilling rows is quicker than making new ones. */
export const byPlace = (_: unknown, index: number): string => String(index);
