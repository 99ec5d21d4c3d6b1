const { execFile } = require('node:child_process');
const { promisify } = require('node:util');

/** Runs Tailwind once per platform, as NativeWind's Metro plugin does. */
module.exports = async function compileStyles({ rootDir }) {
  await Promise.all(
    ['ios', 'android'].map((platform) =>
      promisify(execFile)(
        process.execPath,
        [
          require.resolve('tailwindcss/lib/cli'),
          '--config=app/tailwind.config.js',
          '--input=app/src/theme/global.css',
          `--output=.cache/jest-styles/${platform}.css`,
        ],
        { cwd: rootDir, env: { ...process.env, NATIVEWIND_OS: platform } },
      ),
    ),
  );
};
