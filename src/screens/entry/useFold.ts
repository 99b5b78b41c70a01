import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useTextScale } from '../../components/TextScale';

/** The name field and two rows of the checklist, at the ordinary text size. */
const ROOM_FOR_NAMES = 170;
const LOWEST_ROW = 52;

interface Fold {
  folded: boolean;
  /** How many rows of the checklist can show below the name field. */
  rowsInView: number;
  setTypingNames(typing: boolean): void;
  onListLayout(event: LayoutChangeEvent): void;
  onDetailsLayout(event: LayoutChangeEvent): void;
}

/** The gift's fields fold to one line while names are typed, if they leave the names no room. */
export function useFold(): Fold {
  const [typingNames, setTypingNames] = useState(false);
  const [listHeight, setListHeight] = useState(Infinity);
  const [detailsHeight, setDetailsHeight] = useState(0);
  const needed = detailsHeight + ROOM_FOR_NAMES * useTextScale();
  const folded = typingNames && listHeight < needed;
  return {
    folded,
    rowsInView: Math.max(1, Math.floor((listHeight - (folded ? 0 : detailsHeight)) / LOWEST_ROW)),
    setTypingNames,
    // A hidden view measures zero, which says nothing of the room that it takes when shown.
    onListLayout: ({ nativeEvent: { layout } }) => setListHeight(last => layout.height || last),
    onDetailsLayout: ({ nativeEvent: { layout } }) =>
      setDetailsHeight(last => layout.height || last),
  };
}
