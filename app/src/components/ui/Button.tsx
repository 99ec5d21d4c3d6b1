import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { Icon, type IconName } from './Icon';
import { Text, type TextTone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonLook {
  className: string;
  tone: TextTone;
}

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'on-primary' },
  secondary: { className: 'border border-outline bg-card', tone: 'primary' },
  soft: { className: 'bg-muted', tone: 'text' },
  ghost: { className: '', tone: 'primary' },
  danger: { className: 'bg-alert', tone: 'on-primary' },
  ghostDanger: { className: '', tone: 'alert' },
  header: { className: 'bg-header-shade', tone: 'on-header' },
  headerPrimary: { className: 'bg-on-header', tone: 'header-end' },
} satisfies Record<string, ButtonLook>;

export type ButtonVariant = keyof typeof VARIANTS;

/** On wide screens the header has no gradient. */
const WIDE_VARIANTS: Record<ButtonVariant, ButtonLook> = {
  ...VARIANTS,
  header: VARIANTS.secondary,
  headerPrimary: VARIANTS.primary,
};

interface ButtonProps extends Omit<TouchableProps, 'children' | 'className'> {
  label: string;
  variant?: ButtonVariant;
  /** `icon` shows only the icon; `label` is then the accessible name. */
  size?: 'large' | 'small' | 'icon';
  icon?: IconName;
  isBusy?: boolean;
}

const SIZE_CLASSES = {
  large: 'min-h-14 px-5 py-2',
  small: 'min-h-11 px-3.5 py-1',
  icon: 'min-h-11 w-11',
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  ...props
}: ButtonProps): ReactNode {
  const { colors, isWide } = useAppearance();
  const { className, tone } = (isWide ? WIDE_VARIANTS : VARIANTS)[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control',
        SIZE_CLASSES[size],
        className,
      )}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      {size !== 'icon' && (
        <Text
          variant={size === 'large' ? 'body' : 'small'}
          weight="bold"
          tone={tone}
          className="shrink text-center"
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}
