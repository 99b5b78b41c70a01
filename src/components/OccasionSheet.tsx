import { useRef, type ReactElement, type ReactNode } from 'react';
import { useStrings } from '../hooks/store';
import { Button } from './Button';
import { OccasionFields, type OccasionFieldsProps } from './OccasionFields';
import { Sheet } from './Sheet';
import type { YearHandle } from './YearField';

interface Props extends Omit<OccasionFieldsProps, 'yearRef'> {
  onClose(): void;
  /** Other choices, above the occasion. */
  children?: ReactNode;
}

export function OccasionSheet({ onClose, children, ...fields }: Props): ReactElement {
  const strings = useStrings();
  const yearRef = useRef<YearHandle>(null);
  return (
    <Sheet title={strings.occasion(fields.value)} onClose={onClose}>
      {children}
      <OccasionFields yearRef={yearRef} {...fields} />
      <Button label={strings.buttons.done} onPress={() => yearRef.current?.check() && onClose()} />
    </Sheet>
  );
}
