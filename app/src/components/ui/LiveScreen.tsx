import type { ReactNode } from 'react';
import type { Live } from '../../stores/liveData';
import { LiveContent } from './LiveContent';
import { Screen } from './Screen';

interface LiveScreenProps<T> {
  /** The title until `source` has data. */
  title: string;
  source: Pick<Live<T | null>, 'data' | 'errorCode'>;
  children(data: T): ReactNode;
}

/** Like `LiveContent`, for a screen whose header depends on the data. */
export function LiveScreen<T>({ title, source, children }: LiveScreenProps<T>): ReactNode {
  if (source.data) return children(source.data);
  return (
    <Screen title={title} hasBackButton>
      <LiveContent source={source}>{children}</LiveContent>
    </Screen>
  );
}
