import { MESSAGES } from '../../app/src/i18n/messages';
import { listSeriousViolations } from './accessibility';
import { expect, test } from './fixtures';
import { buildPsychologistTour, NEW_PATIENT_TOUR, PATIENT_TOUR, VISITOR_TOUR } from './screenTour';

const VARIANTS = [
  {
    name: '390-en-dark',
    width: 390,
    height: 844,
    locale: 'en-US',
    colorScheme: 'dark',
    textScale: 1,
  },

  {
    name: '320-pt-large-text',
    width: 320,
    height: 640,
    locale: 'pt-BR',
    colorScheme: 'light',
    textScale: 1.4,
  },
  {
    name: '1400-pt-light',
    width: 1400,
    height: 900,
    locale: 'pt-BR',
    colorScheme: 'light',
    textScale: 1,
  },
];

const TOURS = [
  ['visitor', null, () => VISITOR_TOUR],
  ['patient', { email: 'ana@entretempo.test' }, () => PATIENT_TOUR],
  ['new patient', { email: 'lucas@entretempo.test' }, () => NEW_PATIENT_TOUR],
  ['psychologist', { email: 'helena@entretempo.test' }, buildPsychologistTour],
];

async function performStep(page, step, variant) {
  if (step.startsWith('/')) return page.goto(step);
  const [role, label] = step.split(':');
  const name = MESSAGES[label]?.[variant.locale === 'en-US' ? 0 : 1] ?? label;
  const partialMatch = page.getByRole(role, { name }).first();
  const exactMatch = page.getByRole(role, { name, exact: true }).first();
  await partialMatch.waitFor();
  await ((await exactMatch.isVisible()) ? exactMatch : partialMatch).click();
}

/** Runs in the page. Returns the visible text that extends past the viewport or its own box. */
function listClippedText() {
  const isInHorizontalScroller = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));
  return [...document.querySelectorAll('div[dir=auto], h1, h2')]
    .filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]') &&
        !isInHorizontalScroller(element),
    )
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const overflowsBox =
        element.scrollWidth > element.clientWidth + 2 &&
        getComputedStyle(element).textOverflow !== 'ellipsis';
      return left < -1 || right > window.innerWidth + 1 || overflowsBox;
    })
    .map((element) => element.textContent);
}

/** Runs in the page. Returns the height that the tallest scroll view hides. */
function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' &&
      element.checkVisibility({ visibilityProperty: true }),
  );
  return document.querySelector('[role=dialog]')
    ? 0
    : Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

async function inspectScreen(page, name, variant) {
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  await page.evaluate(
    (scale) => (document.documentElement.style.fontSize = `${scale * 100}%`),
    variant.textScale,
  );
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  const { width, height } = variant;
  await page.setViewportSize({
    width,
    height: Math.min(2200, height + (await page.evaluate(measureHiddenHeight))),
  });
  expect.soft(await listSeriousViolations(page), `axe on ${name}`).toEqual([]);
  await page.screenshot({ path: `test/.output/screens/${variant.name}/${name}.png` });

  expect.soft(await page.evaluate(listClippedText), `clipped text on ${name}`).toEqual([]);
  expect
    .soft(await page.locator('body').innerText(), `text on ${name}`)
    .not.toMatch(/\[missing|undefined|NaN|%\{/);
  await page.setViewportSize({ width, height });
}

for (const variant of VARIANTS) {
  for (const [role, user, buildTour] of TOURS) {
    test(`every ${role} screen is accessible, unclipped and translated at ${variant.name} @screens`, async ({
      openDevice,
    }) => {
      test.slow();
      const { width, height, locale, colorScheme } = variant;
      const page = await openDevice(user, {
        viewport: { width, height },
        locale,
        colorScheme,
        reducedMotion: 'reduce',
      });

      for (const [name, ...steps] of await buildTour()) {
        for (const step of steps) await performStep(page, step, variant);
        await inspectScreen(page, name, variant);
      }
    });
  }
}
