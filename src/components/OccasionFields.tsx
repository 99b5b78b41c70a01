import type { ReactElement, Ref } from 'react';
import { CATEGORIES, DIRECTIONS, type Direction, type Occasion } from '../gifts/schemas';
import { useStrings } from '../hooks/store';
import { Choices } from './Choices';
import { YearField, type YearHandle } from './YearField';

export function DirectionChoice(props: {
  value: Direction;
  onChange(direction: Direction): void;
}): ReactElement {
  const { fields, directions } = useStrings();
  return <Choices label={fields.direction} options={DIRECTIONS} names={directions} {...props} />;
}

export interface OccasionFieldsProps {
  value: Occasion;
  onChange(choice: Partial<Occasion>): void;
  yearRef: Ref<YearHandle>;
}

export function OccasionFields({ value, onChange, yearRef }: OccasionFieldsProps): ReactElement {
  const { fields, categories } = useStrings();
  return (
    <>
      <Choices
        label={fields.category}
        options={CATEGORIES}
        names={categories}
        value={value.category}
        onChange={category => onChange({ category })}
      />
      <YearField ref={yearRef} year={value.year} onChange={year => onChange({ year })} />
    </>
  );
}
