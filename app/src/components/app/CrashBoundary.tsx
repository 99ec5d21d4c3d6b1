import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { reportCrash } from '../../services/crashes/crashReporting';
import { Button } from '../ui/Button';
import { FullScreenMessage } from './FullScreenMessage';

function restartApp(): void {
  // A plain reload would reopen the URL that crashed.
  if (Platform.OS === 'web') window.location.assign('/');
  else void reloadAppAsync();
}

function RecoveryScreen(): ReactNode {
  const { t } = useTranslator();
  return (
    <FullScreenMessage title={t('app.crashTitle')} body={t('app.crashBody')}>
      <Button label={t('app.restart')} icon="refresh-cw" onPress={restartApp} />
    </FullScreenMessage>
  );
}

export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  render(): ReactNode {
    return this.state.hasCrashed ? <RecoveryScreen /> : this.props.children;
  }
}
