/** The DSN of the test build. The browser fixture answers this host itself. */
export const SENTRY_HOST = 'sentry.entretempo.test';
export const SENTRY_DSN = `http://public@${SENTRY_HOST}/1`;
