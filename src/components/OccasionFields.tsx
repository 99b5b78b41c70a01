import type { ReactElement, Ref } from 'react';
import { CATEGORIES, DIRECTIONS, type Direction, type Occasion } from '../gifts/schemas';
import { useStrings } from '../hooks/store';
import { Choices } from './Choices';
import { YearField, type YearHandle } from './YearField';

export interface OccasionFieldsProps {
  value: Occasion & { direction?: Direction };
  onChange(choice: Partial<Occasion>): void;
  onDirection?(direction: Direction): void;
  yearRef: Ref<YearHandle>;
}

export function OccasionFields({
  value,
  onChange,
  onDirection,
  yearRef,
}: OccasionFieldsProps): ReactElement {
  const { fields, directions, categories } = useStrings();
  return (
    <>
      {value.direction && onDirection && (
        <Choices
          label={fields.direction}
          options={DIRECTIONS}
          names={directions}
          value={value.direction}
          onChange={onDirection}
        />
      )}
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
