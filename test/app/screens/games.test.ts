import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { MINUTE_MS, STROOP_COLORS } from '@entretempo/domain';
import { PALETTES } from '../../../app/src/theme/tokens';
import { listDocuments } from '../standIns/firestore';
import { setAppState } from '../standIns/systemEvents';
import { advanceTime, pressButton, t } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { PATIENT } from '../support/practice';

async function flipCard(number) {
  await pressButton(t('memory.card.hidden', { number }));
}

describe('memory', () => {
  let random;

  beforeEach(async () => {
    await launchApp(PATIENT, 'games/memory');
    // A constant leaves the deck unshuffled, so card N matches card N + 8.
    random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
    await pressButton(t('game.start'));
    random.mockRestore();
  });

  test('the board starts with 16 cards face down', async () => {
    expect(screen.getAllByRole('button', { name: /virada para baixo/ })).toHaveLength(16);
  });

  test('two equal cards are matched', async () => {
    await flipCard(1);
    await flipCard(9);
    expect(screen.getByRole('button', { name: 'Carta 9, sol, par encontrado' })).toBeVisible();
  });

  test.each(['background', 'inactive'])(
    'the board is hidden when the app state is %s',
    async (status) => {
      await setAppState(status);
      expect(screen.getByText(t('game.pausedTitle'))).toBeVisible();
      expect(screen.queryByText(t('memory.pairs'))).toBeNull();
    },
  );

  test('the game stays paused on return to the foreground', async () => {
    await setAppState('background');
    await setAppState('active');
    expect(screen.getByRole('button', { name: t('game.resume') })).toBeVisible();
  });

  test('time in the background is excluded from the result', async () => {
    await advanceTime(3000);
    await setAppState('background');
    await advanceTime(MINUTE_MS);
    await setAppState('active');
    await pressButton(t('game.resume'));
    for (let number = 1; number <= 8; number += 1) {
      await flipCard(number);
      await flipCard(number + 8);
    }
    await advanceTime(500);
    expect(screen.getByText('0:03')).toBeVisible();
    expect(listDocuments('gameSessions').at(-1)).toMatchObject({ game: 'memory', score: 994 });
  });
});

describe('Stroop', () => {
  function getInkColor() {
    const { color } = StyleSheet.flatten(screen.getByTestId('stroop-word').props.style);
    return STROOP_COLORS.find((name) => PALETTES.light[`ink-${name}`] === color);
  }

  beforeEach(async () => {
    await launchApp(PATIENT, 'games/stroop');
    await pressButton(t('stroop.startPractice'));
  });

  test('the rendered ink is the correct answer of each practice trial', async () => {
    for (let answerCount = 1; answerCount <= 4; answerCount += 1) {
      await advanceTime(500);
      await pressButton(t(`color.${getInkColor()}`));
      expect(screen.getByText(`${answerCount} de 4`)).toBeVisible();
      expect(screen.getByText(t('game.correct'))).toBeVisible();
    }
  });

  test('the word is hidden in the background', async () => {
    await setAppState('background');
    expect(screen.getByTestId('stroop-word', { includeHiddenElements: true })).not.toBeVisible();
  });
});

describe('sequence', () => {
  function getShownDigit() {
    return String(screen.getByTestId('sequence-digit').props.children);
  }

  beforeEach(async () => {
    await launchApp(PATIENT, 'games/sequence');
    await pressButton(t('game.start'));
  });

  test('repeating the shown digits is correct', async () => {
    const digits = [];
    while (digits.length < 3) {
      digits.push(getShownDigit());
      await advanceTime(1000);
    }
    for (const digit of digits) await pressButton(digit);
    expect(screen.getByText(t('sequence.phase.correct'))).toBeVisible();
  });

  test('no digit is skipped in the background', async () => {
    const firstDigit = getShownDigit();
    await setAppState('background');
    await advanceTime(5000);
    await setAppState('active');
    await pressButton(t('game.resume'));
    expect(getShownDigit()).toBe(firstDigit);
  });
});
