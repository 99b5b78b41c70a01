import type { ReactElement } from 'react';
import { tw } from './tw';
import { Txt } from './Txt';

/** The heading of a section within a list. */
export function Band({ label }: { label: string }): ReactElement {
  return (
    <Txt role="heading" size="small" bold style={tw`bg-band px-4 py-1`}>
      {label}
    </Txt>
  );
}
