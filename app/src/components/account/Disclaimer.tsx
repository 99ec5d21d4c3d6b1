import type { ReactNode } from 'react';
import { useTranslator } from '../../hooks/useTranslator';
import { Notice } from '../ui/Notice';

export function Disclaimer(): ReactNode {
  return <Notice body={useTranslator().t('app.disclaimer')} />;
}
