import { fireEvent, screen, within } from '@testing-library/react-native';
import { pressHardwareBack } from '../standIns/systemEvents';
import { fillField, pressButton, pressControl, queryDialog, t } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { PATIENT, PSYCHOLOGIST } from '../support/practice';

test('back closes a stack screen', async () => {
  await launchApp(PATIENT, 'help');
  await pressHardwareBack();
  expect(screen.getByRole('heading', { name: 'Boa tarde, Ana' })).toBeVisible();
});

test('back returns to the previous tab', async () => {
  await launchApp(PATIENT);
  await pressControl('tab', /Jogos/);
  await pressControl('tab', /Atividades/);
  await pressHardwareBack();
  expect(screen.getByRole('tab', { name: /Jogos/ })).toBeSelected();
});

test('back on Home is left to the system', async () => {
  await launchApp(PATIENT);
  expect(await pressHardwareBack()).toBe(false);
});

test('back closes a dialog', async () => {
  await launchApp(PATIENT, 'settings/psychologist');
  await pressButton(t('care.endLink'));
  // While a modal is open, Android sends the press to it instead of to BackHandler.
  await fireEvent(queryDialog(), 'requestClose');
  expect(queryDialog()).toBeNull();
});

test('back asks before discarding an edited template', async () => {
  await launchApp(PSYCHOLOGIST, 'library/edit');
  await fillField(t('builder.title'), 'Diário do sono');
  await pressHardwareBack();
  expect(within(queryDialog()).getByText(t('draft.discardTitle'))).toBeVisible();
});
