import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { tw } from './tw';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props): ReactElement {
  return (
    <View style={tw`w-full max-w-[440px] gap-2 self-center px-4 py-6`}>
      <View style={tw`h-14 w-14 items-center justify-center self-center rounded-full bg-band`}>
        <Icon name={icon} color="navy" size={30} />
      </View>
      <Txt role="heading" size="heading" bold style={tw`text-center`}>
        {title}
      </Txt>
      <Txt color="muted" style={tw`pb-2 text-center`}>
        {body}
      </Txt>
      {children}
    </View>
  );
}
