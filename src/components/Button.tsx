import type { ReactElement } from 'react';
import type { ColorName } from '../constants/colors';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { tw } from './tw';
import { Txt } from './Txt';

const LOOKS = {
  primary: { box: 'min-h-12 px-3 bg-navy', color: 'white' },
  outline: { box: 'min-h-12 px-3 border border-navy bg-white', color: 'navy' },
  danger: { box: 'min-h-12 px-3 bg-danger', color: 'white' },
  dangerOutline: { box: 'min-h-12 px-3 border border-danger bg-white', color: 'danger' },
  text: { box: 'px-2', color: 'navy' },
  disabled: { box: 'min-h-12 px-3 bg-divider', color: 'muted' },
} as const;

interface Props extends TapProps {
  label: string;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
}

export function Button({ label, look = 'primary', icon, style, ...rest }: Props): ReactElement {
  const { box, color } = LOOKS[rest.disabled ? 'disabled' : look];
  return (
    <Tap
      style={[
        tw`max-w-full flex-row items-center justify-center gap-1.5 rounded py-1.5 ${box}`,
        style,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} color={color} />}
      <Txt bold color={color} style={tw`shrink text-center`}>
        {label}
      </Txt>
    </Tap>
  );
}

interface IconButtonProps extends TapProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = 'muted',
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Tap aria-label={label} style={[tw`items-center justify-center`, style]} {...rest}>
      <Icon name={icon} color={color} size={24} />
    </Tap>
  );
}
