import type { ErrorCode } from '@entretempo/domain';
import type { ReactNode } from 'react';
import type { Paged } from '../../hooks/usePagedQuery';
import { useTranslator } from '../../hooks/useTranslator';
import { reconnectSources, type Live } from '../../stores/liveData';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

function LoadFailure({ errorCode }: { errorCode: ErrorCode }): ReactNode {
  const { t } = useTranslator();
  if (errorCode === 'not_allowed')
    return (
      <EmptyState icon="lock" title={t('error.not_allowed')} body={t('errorHint.not_allowed')} />
    );
  return (
    <EmptyState icon="cloud-off" title={t(`error.${errorCode}`)} body={t('state.unreachableBody')}>
      <Button
        label={t('common.retry')}
        variant="secondary"
        size="small"
        onPress={reconnectSources}
      />
    </EmptyState>
  );
}

interface LiveContentProps<T> {
  source: Pick<Live<T | null>, 'data' | 'errorCode'>;
  skeletonRowCount?: number;
  children(data: T): ReactNode;
}

/** Shows the loading, failure or "Not allowed" state until `source` has data. */
export function LiveContent<T>({
  source: { data, errorCode },
  skeletonRowCount,
  children,
}: LiveContentProps<T>): ReactNode {
  if (data === null) return <LoadFailure errorCode="not_allowed" />;
  if (data !== undefined) return children(data);
  return errorCode ? (
    <LoadFailure errorCode={errorCode} />
  ) : (
    <Skeleton rowCount={skeletonRowCount} />
  );
}

export function LoadMore({ pages, label }: { pages: Paged<unknown>; label?: string }): ReactNode {
  const { t } = useTranslator();
  if (pages.isLoadingMore && pages.errorCode) return <LoadFailure errorCode={pages.errorCode} />;
  if (!pages.hasMore && !pages.isLoadingMore) return null;
  return (
    <Button
      label={label ?? t('common.showMore')}
      variant="ghost"
      size="small"
      isBusy={pages.isLoadingMore}
      onPress={pages.loadMore}
    />
  );
}
