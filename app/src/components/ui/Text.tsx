import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

const VARIANTS = {
  display: { className: 'text-display tracking-[-1px]', weight: 'extrabold' },
  title: { className: 'text-title tracking-[-0.6px]', weight: 'extrabold' },
  heading: { className: 'text-heading tracking-[-0.4px]', weight: 'extrabold' },
  strong: { className: 'text-body', weight: 'bold' },
  body: { className: 'text-body', weight: 'regular' },
  small: { className: 'text-small', weight: 'regular' },
  caption: { className: 'text-caption', weight: 'regular' },
  label: { className: 'text-caption uppercase tracking-[0.5px]', weight: 'bold' },
} as const;

const TONE_CLASSES = {
  text: 'text-text',
  subtle: 'text-subtle',
  primary: 'text-primary',
  alert: 'text-alert',
  watch: 'text-watch',
  success: 'text-success',
  info: 'text-info',
  background: 'text-background',
  'on-primary': 'text-on-primary',
  'on-header': 'text-on-header',
  'header-end': 'text-header-end',
};

export type TextTone = keyof typeof TONE_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  tone?: TextTone;
}

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  tone = variant === 'label' ? 'subtle' : 'text',
  className,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={clsx(
        'min-w-0 max-w-full',
        VARIANTS[variant].className,
        WEIGHT_CLASSES[weight],
        TONE_CLASSES[tone],
        className,
      )}
      {...props}
    />
  );
}
