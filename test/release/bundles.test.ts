// Checks the output of build:web, build:native and build:functions, made without settings.
import { once } from 'node:events';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CALLABLE_SCHEMAS } from '@entretempo/domain';
import { chromium } from '@playwright/test';
import { execa } from 'execa';
import sirv from 'sirv';
import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/environment';
import { requireChromium } from '../../dev/runner/prerequisites';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const DEVELOPMENT_MARKERS = [
  PROJECT_ID,
  'entretempo.test',
  'demo-key',
  'localPushGateway',
  'createEmulatorBackend',
  'runSchedules',
  '../dev/',
];

test.each([
  'app/dist/**/*.js',
  'app/dist-native/**/ios/*.hbc',
  'app/dist-native/**/android/*.hbc',
  'functions/lib/*.js',
])('%s holds nothing from dev/', (pattern) => {
  const bundle = globSync(path.join(ROOT_DIRECTORY, pattern))
    .map((file) => readFileSync(file, 'latin1'))
    .join('');
  expect(bundle.includes('completeSignUp')).toBe(true);
  expect(DEVELOPMENT_MARKERS.filter((marker) => bundle.includes(marker))).toEqual([]);
});

test('the functions directory installs and loads outside the checkout', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'entretempo-functions-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const entry of ['package.json', 'lib'])
    cpSync(path.join(ROOT_DIRECTORY, 'functions', entry), path.join(directory, entry), {
      recursive: true,
    });

  await execa('npm', ['install', '--omit=dev', '--prefer-offline', '--prefix', directory], {
    cwd: directory,
  });
  const script =
    "for (const file of fs.readdirSync('lib')) await import(`./lib/${file}`); console.log(Object.keys(await import('./lib/index.js')).join())";
  const { stdout } = await execa('node', ['--input-type=module', '--eval', script], {
    cwd: directory,
  });

  expect(stdout.split(',')).toEqual(
    expect.arrayContaining([...Object.keys(CALLABLE_SCHEMAS), 'runHourly', 'retryMail']),
  );
});

test('a web build without settings names them and contacts no backend', async () => {
  const server = createServer(sirv(path.join(ROOT_DIRECTORY, 'app/dist'))).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const origin = `http://${LOOPBACK_HOST}:${server.address().port}`;
  const browser = await chromium.launch({ executablePath: requireChromium() });
  onTestFinished(() => browser.close().then(() => void server.close()));

  const page = await browser.newPage();
  const requestedOrigins = new Set();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  await page.goto(origin, { waitUntil: 'networkidle' });
  await page.getByText(/FIREBASE_API_KEY/).waitFor();

  expect(await page.innerText('body')).toContain(
    'FIREBASE_API_KEY, FIREBASE_PROJECT_ID, FIREBASE_APP_ID',
  );
  expect([...requestedOrigins]).toEqual([origin]);
});
