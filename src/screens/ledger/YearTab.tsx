import type { ReactElement } from 'react';
import { Tap } from '../../components/Tap';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';

interface Props {
  label: string;
  selected: boolean;
  onPress(): void;
}

export function YearTab({ label, selected, onPress }: Props): ReactElement {
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={tw.style('flex-1 justify-center rounded px-1', selected && 'bg-navy')}
    >
      <Txt size="small" bold={selected} color={selected ? 'white' : 'ink'} style={tw`text-center`}>
        {label}
      </Txt>
    </Tap>
  );
}
