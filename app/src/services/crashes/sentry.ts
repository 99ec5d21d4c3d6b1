import { captureException, init, type ErrorEvent } from '@sentry/react-native';

/** An allow-list: messages, URLs, breadcrumbs and contexts can all quote personal or clinical text. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
  } = event;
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
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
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
