import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useTranslator } from '../../hooks/useTranslator';
import { SubmitButton } from './ActionFeedback';
import { Button, type ButtonVariant } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Confirmation {
  /** The name of the action. */
  label: string;
  title: string;
  body: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm(): unknown;
}

export function ConfirmDialog({
  label,
  title,
  body,
  variant = 'danger',
  onConfirm,
  onClose,
}: Confirmation & { variant?: ButtonVariant; onClose(): void }): ReactNode {
  const { t } = useTranslator();
  const confirmation = useAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            label={label}
            variant={variant}
            status={confirmation}
            onPress={confirmation.run}
          />
          <Button label={t('common.notNow')} variant="ghost" onPress={onClose} />
        </>
      }
    >
      <Text>{body}</Text>
    </Dialog>
  );
}

/** A destructive action that asks first. With `icon`, the button shows only the icon. */
export function ConfirmButton({
  icon,
  ...confirmation
}: Confirmation & { icon?: IconName }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={confirmation.label}
        icon={icon}
        size={icon ? 'icon' : 'small'}
        variant="ghostDanger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <ConfirmDialog {...confirmation} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
