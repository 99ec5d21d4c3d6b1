import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeCheckInDetails } from '../../i18n/descriptions';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmButton } from '../../components/ui/ConfirmDialog';
import { CopyButton } from '../../components/ui/CopyButton';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useUnsentRecords } from '../../hooks/useOutboxRecords';
import { useTranslator } from '../../hooks/useTranslator';
import type { Translator } from '../../i18n/translator';
import type { OutboxRecord } from '../../services/sync/outboxRecord';
import { getOutbox } from '../../stores/outbox';

function listRecordLines({ kind, payload }: OutboxRecord, translator: Translator): string[] {
  const { t, formatDate } = translator;
  switch (kind) {
    case 'checkIn':
      return [
        `${formatDate(payload.date, 'full')} · ${t(`mood.${payload.mood}`)}`,
        describeCheckInDetails(payload, translator),
        payload.note,
      ];
    case 'noteVersion':
      return [
        `${formatDate(payload.date, 'full')} · ${t(`noteKind.${payload.kind}`)}`,
        payload.body,
      ];
    case 'gameSession':
      return [t(`game.${payload.game}.title`), t('game.points', { count: payload.score })];
    case 'response':
      return Object.values(payload.answers).map((answer) =>
        Array.isArray(answer)
          ? t('activity.checkedCount', { count: answer.length })
          : String(answer ?? ''),
      );
  }
}

function UnsentRecordCard({ record }: { record: OutboxRecord }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const text = listRecordLines(record, translator).filter(Boolean).join('\n');

  return (
    <Card
      title={t(`sync.kind.${record.kind}`)}
      accessory={<SyncBadge kind={record.kind} id={record.id} />}
    >
      {record.errorCode && (
        <Notice
          tone="alert"
          title={t(`error.${record.errorCode}`)}
          body={t(`errorHint.${record.errorCode}`)}
        />
      )}
      <Text variant="small" selectable>
        {text}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('common.retry')}
          icon="refresh-cw"
          variant="soft"
          size="small"
          onPress={() => void getOutbox().retry(record.revision)}
        />
        <CopyButton label={t('common.copy')} text={text} />
        {record.state === 'refused' && (
          <ConfirmButton
            label={t('common.discard')}
            title={t('sync.discardTitle')}
            body={t('sync.discardBody')}
            onConfirm={() => getOutbox().discard(record.revision)}
          />
        )}
      </View>
    </Card>
  );
}

export function UnsentScreen(): ReactNode {
  const { t } = useTranslator();
  const records = useUnsentRecords();
  return (
    <Screen title={t('sync.title')} subtitle={t('sync.subtitle')} hasBackButton>
      {records.length === 0 && (
        <EmptyState icon="check" title={t('sync.emptyTitle')} body={t('sync.emptyBody')} />
      )}
      {records.map((record) => (
        <UnsentRecordCard key={record.revision} record={record} />
      ))}
    </Screen>
  );
}
