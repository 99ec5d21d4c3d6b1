export default {
  name: 'Entretempo (dev)',
  slug: 'entretempo-dev',
  scheme: 'entretempo-dev',
  userInterfaceStyle: 'automatic',
  icon: '../app/assets/icon.png',
  web: { output: 'single', favicon: '../app/assets/favicon.png' },
  experiments: { reactCompiler: true },
  extra: { SENTRY_DSN: process.env.SENTRY_DSN },
};
