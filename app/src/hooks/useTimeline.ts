import type { Stored, Summary, Timeline } from '@entretempo/domain';
import type { Live } from '../stores/liveData';
import { useLiveDocument } from './useLiveData';

/** The dashboard caches every summary, but a timeline is cached only when its patient is opened. */
export function isBehindSummary(timeline: Timeline | null | undefined, summary: Summary): boolean {
  return timeline ? timeline.as_of < summary.as_of : false;
}

/** Falls back to an outdated copy only once the server has proved unreachable. */
export function useTimeline(summary: Stored<Summary>): Live<Timeline | null> {
  const timeline = useLiveDocument('timelines', summary.id);
  const isConnecting = !timeline.isLive && timeline.errorCode === null;
  return isConnecting && isBehindSummary(timeline.data, summary)
    ? { ...timeline, data: undefined }
    : timeline;
}
