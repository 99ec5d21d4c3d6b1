import {
  activityContentSchema,
  ITEM_TYPES,
  LIMITS,
  type ActivityContent,
  type Answers,
} from '@entretempo/domain';
import { clsx } from 'clsx';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { TINT_CLASSES } from '../../theme/tokens';
import { FormField, useValidationMessage } from '../forms/FormField';
import { Card, Section } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { ActivityForm } from './ActivityForm';
import { ItemEditor } from './ItemEditor';
import { ITEM_STYLES } from './itemStyles';

export function TemplateBuilder({ control }: { control: Control<ActivityContent> }): ReactNode {
  const { t } = useTranslator();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'items' });
  const { errors } = useFormState({ control });
  const itemsError = useValidationMessage(errors.items?.root ?? errors.items);

  return (
    <>
      <Card>
        <FormField
          control={control}
          name="title"
          label={t('builder.title')}
          characterLimit={LIMITS.activityTitle}
        />
        <FormField
          control={control}
          name="instructions"
          label={t('activity.instructions')}
          lines={[3, 12]}
          characterLimit={LIMITS.activityInstructions}
        />
      </Card>
      {fields.map((field, index) => (
        <ItemEditor
          key={field.id}
          control={control}
          index={index}
          type={field.type}
          isLast={index === fields.length - 1}
          onMove={(targetIndex) => move(index, targetIndex)}
          onRemove={() => remove(index)}
        />
      ))}
      <Section
        title={t('builder.addItem', { value: fields.length, total: LIMITS.activityItemCount })}
      >
        <View className="flex-row flex-wrap gap-2">
          {ITEM_TYPES.map((type) => (
            <Touchable
              key={type}
              aria-label={t('builder.add', { type: t(`itemType.${type}`) })}
              disabled={fields.length >= LIMITS.activityItemCount}
              onPress={() => append({ id: randomUUID(), type, prompt: '', options: [] })}
              layoutStyle={{ flexGrow: 1 }}
              className={clsx(
                'min-w-20 items-center gap-1 rounded-control p-3',
                TINT_CLASSES[ITEM_STYLES[type].tone],
              )}
            >
              <Icon name={ITEM_STYLES[type].icon} tone={ITEM_STYLES[type].tone} />
              <Text variant="small" weight="bold" tone={ITEM_STYLES[type].tone}>
                {t(`itemType.${type}`)}
              </Text>
            </Touchable>
          ))}
        </View>
        <FieldError message={itemsError} />
      </Section>
    </>
  );
}

export function TemplatePreview({ values }: { values: ActivityContent }): ReactNode {
  const { t } = useTranslator();
  const [answers, setAnswers] = useState<Answers>({});
  const content = activityContentSchema.safeParse(values).data;
  if (!content)
    return (
      <EmptyState
        icon="eye"
        title={t('builder.previewUnavailableTitle')}
        body={t('builder.previewUnavailableBody')}
      />
    );
  return (
    <>
      <Text variant="heading">{content.title}</Text>
      <ActivityForm
        content={content}
        answers={answers}
        onAnswer={(itemId, answer) => setAnswers({ ...answers, [itemId]: answer })}
      />
    </>
  );
}
