import { countCharacters } from '@entretempo/domain';
import { clsx } from 'clsx';
import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { useLiveAnnouncement } from '../../hooks/useLiveAnnouncement';
import { useTranslator } from '../../hooks/useTranslator';
import { Text } from './Text';

export type TextInputHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'multiline'> {
  label: string;
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
  /** Adds a counter. Longer text is kept and flagged, never cut. */
  characterLimit?: number;
  /** Makes the field multi-line; it grows with its text between these line counts. */
  lines?: [minimum: number, maximum: number];
  trailing?: ReactNode;
  ref?: Ref<TextInputHandle>;
}

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 24;

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useLiveAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" weight="semibold" tone="alert">
      {message}
    </Text>
  );
}

export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  characterLimit,
  lines,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useTranslator();
  const { colors, scheme } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(input.value ?? '');
  const excessCount = characterCount - (characterLimit ?? Infinity);
  const errorMessage = excessCount > 0 ? t('validation.excess', { count: excessCount }) : error;
  const isTall = (lines?.[0] ?? 1) > 1;
  const showsCounter =
    characterLimit !== undefined && (isTall || characterCount > characterLimit * 0.8);
  const restingBorder = isFocused ? 'border-primary' : 'border-outline';

  return (
    <View className="gap-1.5">
      {!hidesLabel && (
        <Text variant="small" weight="semibold" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'flex-row items-center rounded-control bg-card',
          isFocused ? 'border-2' : 'border p-[1px]',
          errorMessage ? 'border-alert' : restingBorder,
        )}
      >
        <View
          className="flex-1 overflow-hidden"
          style={
            lines && {
              minHeight: lines[0] * LINE_HEIGHT + VERTICAL_PADDING,
              maxHeight: lines[1] * LINE_HEIGHT + VERTICAL_PADDING,
            }
          }
        >
          {/* An invisible copy of the text sizes the input, since a web textarea does not grow. */}
          {lines && (
            <Text
              aria-hidden
              className="px-4 py-3 opacity-0 web:invisible"
            >{`${input.value || input.placeholder || ''} `}</Text>
          )}
          <TextInput
            aria-label={label}
            aria-invalid={errorMessage !== undefined}
            accessibilityHint={errorMessage ?? hint}
            multiline={lines !== undefined}
            textAlignVertical={lines ? 'top' : 'center'}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.subtle}
            keyboardAppearance={scheme}
            className={clsx(
              'px-4 py-3 font-regular text-body text-text web:outline-none',
              lines && 'absolute inset-0',
            )}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...input}
          />
        </View>
        {trailing}
      </View>
      {Boolean(errorMessage || hint || showsCounter) && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <FieldError message={errorMessage} />
            {!errorMessage && hint !== undefined && (
              <Text variant="caption" tone="subtle">
                {hint}
              </Text>
            )}
          </View>
          {showsCounter && (
            <Text
              variant="caption"
              tone={excessCount > 0 ? 'alert' : 'subtle'}
            >{`${characterCount}/${characterLimit}`}</Text>
          )}
        </View>
      )}
    </View>
  );
}
