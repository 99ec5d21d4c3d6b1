import { captureException, init, type ErrorEvent } from '@sentry/react-native';

/** An allow-list: messages, URLs, breadcrumbs and contexts can all quote personal or clinical text. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({
    type: exception.type,
    mechanism: exception.mechanism && {
      type: exception.mechanism.type,
      handled: exception.mechanism.handled,
    },
    // A multi-line message can be parsed as frames, and those have no line number.
    stacktrace: {
      frames: exception.stacktrace?.frames?.filter((frame) => frame.lineno !== undefined),
    },
  }));
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values },
  };
}

export function initializeSentry(dsn: string): (error: unknown) => void {
  init({
    dsn,
    beforeSend: scrubEvent,
    // Native crashes bypass `beforeSend`; these options also apply to them.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
  });
  return captureException;
}
