import { selectAlerts } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useTranslator } from '../../hooks/useTranslator';
import { Badge, BadgeRow } from '../ui/Badge';
import { Dialog } from '../ui/Dialog';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/Icon';
import { LiveContent, LoadMore } from '../ui/LiveContent';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { getReasonStyle } from './reasonStyles';

const PAGE_SIZE = 15;

export function AlertHistoryDialog({
  linkId,
  onClose,
}: {
  linkId: string;
  onClose(): void;
}): ReactNode {
  const { t, formatDate } = useTranslator();
  const pages = usePagedQuery(selectAlerts(linkId), PAGE_SIZE);

  return (
    <Dialog title={t('alert.history')} onClose={onClose}>
      <Text variant="small" tone="subtle">
        {t('alert.explanation')}
      </Text>
      <LiveContent source={pages}>
        {(alerts) =>
          alerts.length === 0 ? (
            <EmptyState icon="flag" title={t('alert.emptyTitle')} body={t('alert.emptyBody')} />
          ) : (
            alerts.map(({ id, reason, opened_on, closed_on, review }) => (
              <Row
                key={id}
                leading={
                  <IconTile name={getReasonStyle(reason).icon} tone={getReasonStyle(reason).tone} />
                }
                title={t(`reason.${reason}.name`)}
                subtitle={`${formatDate(opened_on, 'full')} – ${closed_on ? formatDate(closed_on, 'full') : t('alert.ongoing')}`}
              >
                <BadgeRow>
                  {review ? (
                    <Badge tone="success" icon="check" label={t(`reviewAction.${review.action}`)} />
                  ) : (
                    <Badge tone="subtle" label={t('review.notReviewed')} />
                  )}
                </BadgeRow>
              </Row>
            ))
          )
        }
      </LiveContent>
      <LoadMore pages={pages} />
    </Dialog>
  );
}
