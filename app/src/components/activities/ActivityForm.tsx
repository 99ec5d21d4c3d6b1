import {
  LIMITS,
  type ActivityContent,
  type ActivityItem,
  type Answer,
  type Answers,
} from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';
import { ScaleSlider } from '../ui/ScaleSlider';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { ITEM_STYLES } from './itemStyles';

interface ItemInputProps {
  item: ActivityItem;
  answer: Answer | undefined;
  onChange(answer: Answer): void;
}

function ItemInput({ item, answer, onChange }: ItemInputProps): ReactNode {
  const { t } = useTranslator();
  if (item.type === 'text') {
    return (
      <TextField
        label={item.prompt}
        hidesLabel
        placeholder={t('activity.answerPlaceholder')}
        lines={[3, 14]}
        characterLimit={LIMITS.textAnswer}
        value={typeof answer === 'string' ? answer : ''}
        onChangeText={onChange}
      />
    );
  }
  if (item.type === 'scale')
    return (
      <ScaleSlider
        label={item.prompt}
        value={typeof answer === 'number' ? answer : null}
        onChange={onChange}
      />
    );

  const checkedIndexes = Array.isArray(answer) ? answer : [];
  return (
    <View role="group" aria-label={item.prompt}>
      {item.options.map((option, index) => (
        <Checkbox
          key={index}
          label={option}
          isChecked={checkedIndexes.includes(index)}
          onChange={(isChecked) =>
            onChange(
              isChecked
                ? [...checkedIndexes, index]
                : checkedIndexes.filter((checked) => checked !== index),
            )
          }
        />
      ))}
    </View>
  );
}

interface ActivityFormProps {
  content: ActivityContent;
  answers: Answers;
  onAnswer(itemId: string, answer: Answer): void;
}

/** What the patient fills in; also the builder's preview. */
export function ActivityForm({ content, answers, onAnswer }: ActivityFormProps): ReactNode {
  const { t } = useTranslator();
  return (
    <>
      {content.instructions !== '' && (
        <Card title={t('activity.instructions')}>
          <Text>{content.instructions}</Text>
        </Card>
      )}
      {content.items.map((item) => (
        <Card key={item.id}>
          <Row
            leading={
              <IconTile name={ITEM_STYLES[item.type].icon} tone={ITEM_STYLES[item.type].tone} />
            }
            title={item.prompt}
          />
          <ItemInput
            item={item}
            answer={answers[item.id]}
            onChange={(answer) => onAnswer(item.id, answer)}
          />
        </Card>
      ))}
    </>
  );
}
