import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useTranslator } from '../../hooks/useTranslator';
import { copyText } from '../../services/device/textSharing';
import { showToast } from '../../stores/toast';
import { Button } from './Button';

export function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const { t } = useTranslator();
  const copy = useAction(async () =>
    showToast(t((await copyText(text)) ? 'common.copied' : 'common.copyFailed')),
  );
  return <Button label={label} icon="copy" variant="soft" size="small" onPress={copy.run} />;
}
