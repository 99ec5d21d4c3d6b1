import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { PALETTES } from '../../../app/src/theme/tokens';
import { pressButton, pressControl, queryDialog, t } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { PATIENT, PSYCHOLOGIST, UNLINKED_PATIENT } from '../support/practice';

describe('screen readers', () => {
  test.each([
    ['check-in', t('checkIn.intensity')],
    ['progress', t('chart.label')],
  ])('the slider of "%s" has the only role that iOS treats as adjustable', async (path, label) => {
    await launchApp(PATIENT, path);
    expect(screen.getByLabelText(label)).toHaveProp('accessibilityRole', 'adjustable');
    expect(screen.getByLabelText(label)).not.toHaveProp('role');
  });

  test('the reminder switch has a label that the native view reads', async () => {
    await launchApp(PATIENT, 'settings');
    expect(screen.getByLabelText('Lembrete diário')).toHaveProp(
      'accessibilityLabel',
      'Lembrete diário',
    );
  });

  if (Platform.OS === 'ios') {
    const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

    test('VoiceOver announces the crisis notice', async () => {
      await launchApp(PATIENT);
      await pressControl('radio', t('mood.1'));
      expect(announce).toHaveBeenCalledWith(expect.stringContaining(t('crisis.title')), {
        queue: true,
      });
    });

    test('VoiceOver announces a form error', async () => {
      await launchApp(PATIENT, 'check-in');
      await pressButton(t('checkIn.save'));
      expect(announce).toHaveBeenCalledWith(t('checkIn.moodRequired'), { queue: true });
    });
  } else {
    test('the crisis notice is a live region for TalkBack', async () => {
      await launchApp(PATIENT);
      await pressControl('radio', t('mood.1'));
      expect(screen.getByText(t('crisis.title')).parent).toHaveProp('aria-live', 'polite');
    });
  }
});

describe('styles', () => {
  test('type classes resolve to one font family and to sizes in points', async () => {
    await launchApp(PATIENT);
    expect(screen.getByText('Boa tarde, Ana')).toHaveStyle({
      fontFamily: 'Inter_800ExtraBold',
      fontSize: 26,
      lineHeight: 32,
    });
  });

  test('a colour variable keeps its alpha channel', async () => {
    await launchApp(PATIENT);
    expect(screen.getByLabelText(t('tab.Settings'))).toHaveStyle({
      backgroundColor: PALETTES.light['header-shade'],
    });
  });

  test('the dark theme recolours a mounted screen', async () => {
    await launchApp(PATIENT, 'settings');
    await pressControl('radio', t('theme.dark'));
    expect(screen.getByText('Ana Souza')).toHaveStyle({ color: PALETTES.dark.text });
  });

  test('a button does not grow, which in Yoga would fill the height of its container', async () => {
    await launchApp(UNLINKED_PATIENT, 'messages');
    expect(screen.getByRole('button', { name: t('care.enterCode') })).not.toHaveStyle({
      flexGrow: 1,
    });
  });
});

test('the patient menu and its archive confirmation share one native modal', async () => {
  await launchApp(PSYCHOLOGIST, 'patients/link-diego');
  await pressButton(t('patient.moreActions'));
  const menuModal = queryDialog();
  await pressButton(new RegExp(t('archive.action')));
  expect(menuModal).toBeOnTheScreen();
  expect(within(queryDialog()).getByText(t('archive.confirmBody'))).toBeVisible();
});
