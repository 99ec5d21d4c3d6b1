import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { useTranslator } from '../../hooks/useTranslator';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  isInHeader?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  isInHeader = false,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslator();
  const { colors, isWide } = useAppearance();
  const isOnGradient = isInHeader && !isWide;
  const tone = isOnGradient ? 'on-header' : 'subtle';

  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors[tone]}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        className={clsx(
          'min-h-12 rounded-control border px-11 py-2 font-regular text-body',
          isOnGradient
            ? 'border-header-line bg-header-shade text-on-header'
            : 'border-outline bg-card text-text',
        )}
      />
      <View className="absolute left-4" style={{ pointerEvents: 'none' }}>
        <Icon name="search" tone={tone} size={18} />
      </View>
      {value !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          onPress={() => onChange('')}
          layoutStyle={{ position: 'absolute', right: 0 }}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="x" tone={tone} size={18} />
        </Touchable>
      )}
    </View>
  );
}
