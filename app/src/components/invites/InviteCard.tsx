import {
  isInviteOpen,
  toLocalDate,
  type CareLink,
  type MailStatus,
  type Stored,
} from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useRequestId } from '../../hooks/useRequestId';
import { useTranslator } from '../../hooks/useTranslator';
import { callFunction } from '../../services/backend/callFunction';
import { canShareText, shareText } from '../../services/device/textSharing';
import { useDeviceStore } from '../../stores/device';
import { showToast } from '../../stores/toast';
import type { Tone } from '../../theme/tokens';
import { ActionFeedback } from '../ui/ActionFeedback';
import { Avatar } from '../ui/Avatar';
import { Badge, BadgeRow } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/ConfirmDialog';
import { CopyButton } from '../ui/CopyButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const MAIL_TONES: Record<MailStatus, Tone> = { queued: 'subtle', sent: 'success', failed: 'alert' };

export function InviteCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslator();
  return (
    <View className="items-center gap-2 rounded-control border border-dashed border-outline p-3">
      <Text
        variant="title"
        tone="primary"
        selectable
        maxFontSizeMultiplier={1.3}
        className="text-center"
        style={{ letterSpacing: 2 }}
      >
        {code}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        <CopyButton label={t('invite.copyCode')} text={code} />
        {canShareText() && (
          <Button
            label={t('invite.share')}
            icon="share-2"
            variant="soft"
            size="small"
            onPress={() => shareText(t('invite.shareText', { code }))}
          />
        )}
      </View>
    </View>
  );
}

export function InviteCard({ link }: { link: Stored<CareLink> }): ReactNode {
  const { t, formatDate } = useTranslator();
  const isOpen = useDeviceStore((device) => isInviteOpen(link, device.now));
  const [requestId, renewRequestId] = useRequestId();
  const resend = useAction(async () => {
    await callFunction('resendInvite', { requestId, linkId: link.id });
    renewRequestId();
    showToast(t('invite.resent'));
  });

  return (
    <Card>
      <Row
        leading={<Avatar name={link.patient_name} />}
        title={link.patient_name ?? ''}
        subtitle={link.invite_email ?? undefined}
      />
      <BadgeRow>
        <Badge
          tone={isOpen ? 'subtle' : 'watch'}
          icon="clock"
          label={t(isOpen ? 'invite.expiresOn' : 'invite.expiredOn', {
            date: formatDate(toLocalDate(link.expires_at)),
          })}
        />
        {isOpen && (
          <Badge
            tone={MAIL_TONES[link.mail_status]}
            icon="mail"
            label={t(`invite.mail.${link.mail_status}`)}
          />
        )}
      </BadgeRow>
      {isOpen && link.mail_status === 'failed' && (
        <Text variant="small" tone="subtle">
          {t('invite.failedHint')}
        </Text>
      )}
      {isOpen && <InviteCode code={link.invite_code} />}
      <View className="-mx-2 -my-1.5 flex-row flex-wrap justify-between">
        <Button
          label={t(isOpen ? 'invite.resend' : 'invite.renew')}
          icon="send"
          variant="ghost"
          size="small"
          isBusy={resend.isBusy}
          onPress={resend.run}
        />
        <ConfirmButton
          label={t('invite.revoke')}
          title={t('invite.revokeTitle')}
          body={t('invite.revokeBody')}
          onConfirm={() => callFunction('revokeInvite', { linkId: link.id })}
        />
      </View>
      <ActionFeedback status={resend} onRetry={resend.run} />
    </Card>
  );
}
