import { expect, test as base } from '@playwright/test';
import { getPorts, LOOPBACK_HOST, PROJECT_ID, TEST_PASSWORD } from '../../dev/environment';
import { trackListenSessions } from '../support/listenSessions';
import { MIDNIGHT_MARGIN_MS, waitPastMidnight } from '../support/midnight';

export { expect };

export const ports = getPorts(Number(process.env.ENTRETEMPO_PORT));
export const WIDE = { viewport: { width: 1400, height: 900 } };

/** The browser and the SDK log these for every refused or blocked request. */
const NETWORK_LOG_PATTERN = /Failed to load resource|Could not reach Cloud Firestore backend/;

export const test = base.extend({
  stableDate: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => use(await waitPastMidnight()),
    { auto: true, timeout: 2 * MIDNIGHT_MARGIN_MS },
  ],
  /** Console errors and uncaught exceptions. Any that a test leaves here fails it. */
  // eslint-disable-next-line no-empty-pattern
  pageErrors: async ({}, use) => {
    const errors = [];
    await use(errors);
    expect(errors).toEqual([]);
  },

  /** Opens the app in a new browser profile, signed in when `user` is given. */
  openDevice: async ({ browser, pageErrors }, use) => {
    const cleanups = [];
    await use(async (user, contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      const removeListeners = trackListenSessions(context);
      cleanups.push(() => context.close().then(removeListeners));
      context.on('weberror', (event) => pageErrors.push(event.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          pageErrors.push(message.text());
      });

      const page = await context.newPage();
      await page.goto(user ? '/sign-in' : '/');
      if (user) await signIn(page, user);
      return page;
    });
    await Promise.all(cleanups.map((cleanUp) => cleanUp()));
  },
});

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const getRadio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const getCheckbox = (scope, name) => scope.getByRole('checkbox', { name });
export const getText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export const clickButton = (scope, name) => getButton(scope, name).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).last().click();
export const expectText = (scope, text) => expect(getText(scope, text).first()).toBeVisible();
export const expectNoText = (scope, text) => expect(getText(scope, text)).toHaveCount(0);

/** Clicks a destructive button, then its namesake in the confirmation dialog. */
export async function clickAndConfirm(page, name) {
  await getButton(page, name).first().click();
  await clickButton(page.getByRole('dialog'), name);
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

export async function submitSignIn(page, { email }, password = TEST_PASSWORD) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, /^(Password|Senha)$/).fill(password);
  await page.keyboard.press('Enter');
}

export async function signIn(page, user, password = TEST_PASSWORD) {
  await submitSignIn(page, user, password);
  await expect(page.getByRole('tablist').first()).toBeVisible();
}

/** Makes the named services unreachable for one browser profile. Returns the function that restores them. */
export async function blockServices(page, services) {
  const pattern = new RegExp(`:(${services.map((service) => ports[service]).join('|')})/`);
  await page.context().route(pattern, (route) => route.abort());
  return () => page.context().unroute(pattern);
}

/** Lets the next matching request reach the server, and drops its reply. */
export async function dropNextReply(page, urlPattern) {
  await page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

export async function runSchedules() {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/southamerica-east1/runSchedules`,
  );
  expect(await response.json()).toEqual({ failureCount: 0 });
}

export async function listMail(address) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${ports.inbox}/api/email`);
  const mails = (await response.json()).filter((mail) => mail.to[0].address === address);
  return mails.sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}

/** Returns the `count`-th e-mail to `address`, with the code it carries. */
export async function waitForMail(address, count = 1) {
  await expect.poll(() => listMail(address)).toHaveLength(count);
  const mail = (await listMail(address)).at(-1);
  return { ...mail, code: /^[A-Z0-9]{6,8}$/m.exec(mail.text)[0] };
}
