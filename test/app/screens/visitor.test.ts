import { screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../../dev/environment';
import { openDeepLink } from '../standIns/systemEvents';
import { fillField, pressButton, t } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { PATIENT } from '../support/practice';

test('Welcome offers both roles and shows the disclaimer', async () => {
  await launchApp(null);
  expect(screen.getByRole('button', { name: t('welcome.patient') })).toBeVisible();
  expect(screen.getByRole('button', { name: t('welcome.psychologist') })).toBeVisible();
  expect(screen.getByText(t('app.disclaimer'))).toBeVisible();
});

test('Privacy can be read before signing in', async () => {
  await launchApp(null);
  await pressButton(t('privacy.title'));
  expect(screen.getByText(t('privacy.notes'))).toBeVisible();
});

test('signing in opens Home', async () => {
  await launchApp(null, 'sign-in');
  await fillField(t('field.email'), PATIENT.email);
  await fillField(t('field.password'), TEST_PASSWORD);
  await pressButton(t('signIn.submit'));
  expect(screen.getByRole('heading', { name: 'Boa tarde, Ana' })).toBeVisible();
});

test('a wrong password is reported on the form', async () => {
  await launchApp(null, 'sign-in');
  await fillField(t('field.email'), PATIENT.email);
  await fillField(t('field.password'), 'incorreta1');
  await pressButton(t('signIn.submit'));
  expect(screen.getByText(t('error.wrong_credentials'))).toBeVisible();
});

test('a password reset asks for the code on a numeric keypad', async () => {
  await launchApp(null, 'reset-password');
  await fillField(t('field.email'), PATIENT.email);
  await pressButton(t('reset.sendCode'));
  expect(screen.getByText(t('reset.sent', { email: PATIENT.email, minutes: 15 }))).toBeVisible();
  expect(screen.getByLabelText(t('reset.code'))).toHaveProp('inputMode', 'numeric');
});

test('an invite link opens patient sign-up with its code', async () => {
  await launchApp(null);
  await openDeepLink('entretempo://invite?code=ACDE2345');
  expect(screen.getByLabelText(t('field.inviteCode'))).toHaveDisplayValue('ACDE2345');
});

test('patient sign-up formats a pasted CPF', async () => {
  await launchApp(null, 'invite');
  await fillField('CPF', '52998224725');
  expect(screen.getByLabelText('CPF')).toHaveDisplayValue('529.982.247-25');
});

test('a blank psychologist sign-up shows an error for each of its seven fields', async () => {
  await launchApp(null, 'sign-up');
  await pressButton(t('signUp.submit'));
  expect(screen.getAllByRole('alert')).toHaveLength(7);
});
