import type { ReactNode } from 'react';
import type { ActionStatus } from '../../hooks/useAction';
import { useTranslator } from '../../hooks/useTranslator';
import { Button, type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { Notice } from './Notice';

/** Explains a slow or failed action, and offers a retry when one may work. */
export function ActionFeedback({
  status,
  onRetry,
}: {
  status: ActionStatus;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslator();
  const { errorCode, isSlow } = status;

  function retryAction(): void {
    status.reset();
    onRetry();
  }
  const retryButton = (
    <Button label={t('common.retry')} variant="secondary" size="small" onPress={retryAction} />
  );

  if (isSlow)
    return (
      <Notice tone="watch" icon="clock" title={t('state.slow')} isUrgent>
        {retryButton}
      </Notice>
    );
  if (!errorCode) return null;
  const isRetryable = errorCode === 'unreachable' || errorCode === 'unexpected';
  return (
    <Notice
      tone="alert"
      icon="alert-circle"
      title={t(`error.${errorCode}`)}
      body={t(`errorHint.${errorCode}`)}
      isUrgent
    >
      {isRetryable && retryButton}
    </Notice>
  );
}

interface SubmitButtonProps {
  label: string;
  status: ActionStatus;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  onPress(): void;
}

export function SubmitButton({ status, ...button }: SubmitButtonProps): ReactNode {
  return (
    <>
      <ActionFeedback status={status} onRetry={button.onPress} />
      <Button isBusy={status.isBusy} {...button} />
    </>
  );
}
