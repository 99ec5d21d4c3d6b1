import {
  sanitizeAnswers,
  SCALE_MAXIMUM,
  type ActivityItem,
  type Answer,
  type Answers,
} from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

function AnswerValue({ item, answer }: { item: ActivityItem; answer: Answer }): ReactNode {
  const { t } = useTranslator();
  if (answer === null)
    return (
      <Text variant="small" tone="subtle">
        {t('activity.noAnswer')}
      </Text>
    );
  if (typeof answer === 'string') return <Text selectable>{answer}</Text>;
  if (typeof answer === 'number') {
    return (
      <>
        <Text>{t('common.fraction', { value: answer, total: SCALE_MAXIMUM })}</Text>
        <ProgressBar fraction={answer / SCALE_MAXIMUM} />
      </>
    );
  }
  return item.options.map((option, index) => {
    const isChecked = answer.includes(index);
    return (
      <View
        key={index}
        accessible
        role="checkbox"
        aria-checked={isChecked}
        aria-disabled
        aria-label={option}
        className="flex-row gap-2"
      >
        <Icon
          name={isChecked ? 'check-square' : 'square'}
          tone={isChecked ? 'success' : 'subtle'}
        />
        <Text variant="small" tone={isChecked ? 'text' : 'subtle'} className="flex-1">
          {option}
        </Text>
      </View>
    );
  });
}

export function AnswerList({
  items,
  answers,
}: {
  items: ActivityItem[];
  answers: Answers;
}): ReactNode {
  const cleanAnswers = sanitizeAnswers(items, answers);
  return items.map((item) => (
    <View key={item.id} className="gap-1.5 rounded-control bg-background p-3">
      <Text variant="small" weight="bold" tone="subtle">
        {item.prompt}
      </Text>
      <AnswerValue item={item} answer={cleanAnswers[item.id] ?? null} />
    </View>
  ));
}
