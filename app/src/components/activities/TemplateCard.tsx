import {
  ITEM_TYPES,
  LIMITS,
  type ActivityContent,
  type ActivityTemplate,
  type Stored,
} from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useRequestId } from '../../hooks/useRequestId';
import { useTranslator } from '../../hooks/useTranslator';
import { usePsychologistNavigation } from '../../navigation/routes';
import { deleteTemplate, saveTemplate } from '../../services/repositories/templateRepository';
import { showToast } from '../../stores/toast';
import { ActionFeedback } from '../ui/ActionFeedback';
import { Badge, BadgeRow } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/ConfirmDialog';
import { Text } from '../ui/Text';
import { ITEM_STYLES } from './itemStyles';

export function ItemCountBadges({ content }: { content: ActivityContent }): ReactNode {
  const { t } = useTranslator();
  return (
    <BadgeRow>
      {ITEM_TYPES.map((type) => {
        const count = content.items.filter((item) => item.type === type).length;
        return (
          count > 0 && (
            <Badge key={type} {...ITEM_STYLES[type]} label={t(`itemCount.${type}`, { count })} />
          )
        );
      })}
    </BadgeRow>
  );
}

export function TemplateCard({ template }: { template: Stored<ActivityTemplate> }): ReactNode {
  const { t } = useTranslator();
  const navigation = usePsychologistNavigation();
  const [copyId, renewCopyId] = useRequestId();
  const { id: templateId, title } = template;

  const duplication = useAction(async () => {
    const copyTitle = t('library.copyTitle', { title });
    await saveTemplate(copyId, template.psychologist_id, {
      ...template,
      title: copyTitle.length <= LIMITS.activityTitle ? copyTitle : title,
    });
    renewCopyId();
    showToast(t('library.duplicated'));
  });

  return (
    <View role="group" aria-label={title}>
      <Card>
        <View className="gap-0.5">
          <Text variant="strong">{title}</Text>
          {template.instructions !== '' && (
            <Text variant="small" tone="subtle" numberOfLines={2}>
              {template.instructions}
            </Text>
          )}
        </View>
        <ItemCountBadges content={template} />
        <View className="flex-row flex-wrap items-center">
          <Button
            label={t('assign.open')}
            icon="send"
            size="small"
            layoutStyle={{ marginRight: 'auto' }}
            onPress={() => navigation.navigate('Assign', { templateId })}
          />
          <Button
            label={t('common.edit')}
            icon="edit-2"
            size="icon"
            variant="ghost"
            onPress={() => navigation.navigate('Template', { templateId })}
          />
          <Button
            label={t('library.duplicate')}
            icon="copy"
            size="icon"
            variant="ghost"
            isBusy={duplication.isBusy}
            onPress={duplication.run}
          />
          <ConfirmButton
            label={t('common.delete')}
            icon="trash-2"
            title={t('library.deleteTitle')}
            body={t('library.deleteBody', { title })}
            onConfirm={() => deleteTemplate(templateId)}
          />
        </View>
        <ActionFeedback status={duplication} onRetry={duplication.run} />
      </Card>
    </View>
  );
}
