import { LIMITS, type ActivityContent, type ItemType } from '@entretempo/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { TINT_CLASSES } from '../../theme/tokens';
import { FormField, useValidationMessage } from '../forms/FormField';
import { Button } from '../ui/Button';
import { ConfirmButton } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { ITEM_STYLES } from './itemStyles';

interface ItemEditorProps {
  control: Control<ActivityContent>;
  index: number;
  type: ItemType;
  isLast: boolean;
  onMove(targetIndex: number): void;
  onRemove(): void;
}

function OptionsField({ control, index }: Pick<ItemEditorProps, 'control' | 'index'>): ReactNode {
  const { t } = useTranslator();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `items.${index}.options` });
  return (
    <TextField
      ref={ref}
      label={t('builder.options', { number: index + 1 })}
      hint={t('builder.optionsHint', {
        limit: LIMITS.checklistOptionCount,
        length: LIMITS.checklistOption,
      })}
      error={useValidationMessage(fieldState.error)}
      lines={[3, 16]}
      value={value.join('\n')}
      onChangeText={(text) => onChange(text.split('\n'))}
    />
  );
}

export function ItemEditor({
  control,
  index,
  type,
  isLast,
  onMove,
  onRemove,
}: ItemEditorProps): ReactNode {
  const { t } = useTranslator();
  const { icon, tone } = ITEM_STYLES[type];
  const number = index + 1;
  const item = useWatch({ control, name: `items.${index}` });
  const isBlank = !item?.prompt && !item?.options.join('');
  const removeLabel = t('builder.remove', { number });

  return (
    <View className="overflow-hidden rounded-card border border-border bg-card">
      <View className={clsx('flex-row items-center py-1 pl-4 pr-2', TINT_CLASSES[tone])}>
        <Icon name={icon} tone={tone} size={18} />
        <Text variant="small" weight="bold" tone={tone} className="ml-2 flex-1">
          {t(`itemType.${type}`)}
        </Text>
        <Button
          label={t('builder.moveUp', { number })}
          icon="arrow-up"
          size="icon"
          variant="ghost"
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <Button
          label={t('builder.moveDown', { number })}
          icon="arrow-down"
          size="icon"
          variant="ghost"
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        {isBlank ? (
          <Button
            label={removeLabel}
            icon="trash-2"
            size="icon"
            variant="ghostDanger"
            onPress={onRemove}
          />
        ) : (
          <ConfirmButton
            label={removeLabel}
            icon="trash-2"
            title={t('builder.removeTitle')}
            body={t('builder.removeBody')}
            onConfirm={onRemove}
          />
        )}
      </View>
      <View className="gap-3 p-4">
        <FormField
          control={control}
          name={`items.${index}.prompt`}
          label={t('builder.prompt', { number })}
          lines={[1, 6]}
          characterLimit={LIMITS.activityPrompt}
        />
        {type === 'checklist' && <OptionsField control={control} index={index} />}
      </View>
    </View>
  );
}
