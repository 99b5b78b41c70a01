import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';
import { tw } from './tw';
import { Txt } from './Txt';

interface Props {
  title: string;
  items: (RowProps | false)[];
  note?: string | false;
  /** Also called before the chosen item's own `onPress`. */
  onClose(): void;
}

export function MenuSheet({ title, items, note, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={tw`-mx-4`}>
        {items
          .filter(item => item !== false)
          .map(item => (
            <Row
              key={item.title}
              label={item.title}
              {...item}
              onPress={() => {
                onClose();
                item.onPress?.();
              }}
            />
          ))}
      </View>
      {note && (
        <Txt size="small" color="muted">
          {note}
        </Txt>
      )}
    </Sheet>
  );
}
