import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { listDocuments, updateDocument } from '../standIns/firestore';
import { callFunction } from '../standIns/functions';
import { setConnected } from '../standIns/netInfo';
import {
  adjustSlider,
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  queryDialog,
  t,
} from '../support/interactions';
import { launchApp } from '../support/launchApp';
import {
  PATIENT,
  PATIENT_MESSAGE,
  PSYCHOLOGIST_MESSAGE,
  TEXT_ANSWER,
  UNLINKED_PATIENT,
} from '../support/practice';

test('Home shows the streak, the pending activity and the unread message', async () => {
  await launchApp(PATIENT);
  expect(screen.getByRole('heading', { name: 'Boa tarde, Ana' })).toBeVisible();
  expect(screen.getByText('7 dias seguidos')).toBeVisible();
  expect(screen.getByRole('button', { name: /Pausa do dia.*Vence amanhã/ })).toBeVisible();
  expect(screen.getByText(PSYCHOLOGIST_MESSAGE)).toBeVisible();
});

test('Home offers the invite form to a patient without a link', async () => {
  await launchApp(UNLINKED_PATIENT);
  await pressButton(/Usar código de convite/);
  expect(screen.getByLabelText(t('field.inviteCode'))).toHaveDisplayValue('');
  expect(screen.getByRole('checkbox', { name: t('sharing.accept') })).toBeVisible();
});

test('Help lists the crisis lines and the emergency contact', async () => {
  await launchApp(PATIENT);
  await pressButton(t('help.open'));
  expect(screen.getByText(t('help.cvv'))).toBeVisible();
  expect(screen.getByRole('button', { name: 'Lúcia Souza · (11) 90000-0001' })).toBeVisible();
});

test('the check-in form names its reader and offers emotions and intensity', async () => {
  await launchApp(PATIENT, 'check-in');
  expect(screen.getByText('Helena Prado poderá ler este check-in.')).toBeVisible();
  expect(screen.getAllByRole('checkbox')).toHaveLength(12);
  expect(screen.getByLabelText(t('checkIn.intensity'))).toBeVisible();
});

test('Activities lists an overdue activity with its due date', async () => {
  await launchApp(PATIENT, 'activities');
  await pressControl('tab', t('activities.tab.overdue'));
  expect(screen.getByRole('button', { name: /Pausa do dia.*Prazo: 17 jan/ })).toBeVisible();
});

test('a submitted activity shows its answers', async () => {
  await launchApp(PATIENT, 'activities');
  await pressControl('tab', t('activities.tab.done'));
  await pressButton(/Pausa do dia/);
  expect(screen.getByText(TEXT_ANSWER)).toBeVisible();
  expect(screen.getByText('7 de 10')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Caminhar' })).toBeChecked();
});

test('a pending activity submits an answer of each item type', async () => {
  await launchApp(PATIENT, 'activities');
  await pressButton(/Pausa do dia/);
  await fillField('Como foi a pausa?', 'Tranquila');
  await adjustSlider('Quanta calma ela trouxe?', 'increment');
  await pressControl('checkbox', 'Respirar');
  await pressButton(t('activity.submit'));
  expect(listDocuments('responses')).toMatchObject([
    { state: 'submitted', answers: { moment: 'Tranquila', calm: 0, steps: [0] } },
  ]);
});

test('submitting blank items asks first', async () => {
  await launchApp(PATIENT, 'activities');
  await pressButton(/Pausa do dia/);
  await pressButton(t('activity.submit'));
  expect(within(queryDialog()).getByText('3 itens estão em branco')).toBeVisible();
});

test('Games lists the three games and the personal best', async () => {
  await launchApp(PATIENT, 'games');
  expect(screen.getByRole('button', { name: /Jogo da memória.*Seu recorde: 700/ })).toBeVisible();
  expect(screen.getByText(t('game.stroop.title'))).toBeVisible();
  expect(screen.getByText(t('game.sequence.title'))).toBeVisible();
});

test('Progress shows the completion rate, best score and achievements', async () => {
  await launchApp(PATIENT, 'progress');
  expect(screen.getByText('50%')).toBeVisible();
  expect(screen.getByText('700')).toBeVisible();
  expect(screen.getByText(t('achievement.streak_30.title'))).toBeVisible();
});

test('the mood chart draws one point per check-in', async () => {
  await launchApp(PATIENT, 'progress');
  const chart = screen.getByLabelText(t('chart.label'));
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 324 } } });
  expect(chart.queryAll((element) => element.type === 'RNSVGCircle')).toHaveLength(7);
});

test('a calendar day opens its check-in', async () => {
  await launchApp(PATIENT, 'progress');
  await pressButton('19 jan 2027: Muito bem');
  expect(within(queryDialog()).getByText('Almoço com a família. Ri muito.')).toBeVisible();
});

test('an open calendar moves to a new month with the date', async () => {
  await launchApp(PATIENT, 'progress');
  jest.setSystemTime(Date.parse('2027-02-01T09:00-03:00'));
  await advanceTime(60_000);
  expect(screen.getByText('Fevereiro de 2027')).toBeVisible();
});

test('Messages shows both sides of the thread', async () => {
  await launchApp(PATIENT, 'messages');
  expect(screen.getByRole('heading', { name: 'Helena Prado' })).toBeVisible();
  expect(screen.getByText(PSYCHOLOGIST_MESSAGE)).toBeVisible();
  expect(screen.getByText(PATIENT_MESSAGE)).toBeVisible();
});

test('Messages lists the thread of an ended link', async () => {
  updateDocument('careLinks', 'link-gabriela', {
    status: 'archived',
    patient_id: PATIENT.id,
    psychologist_name: 'Rafael Nunes',
    archived_on: '2026-12-01',
  });
  await launchApp(PATIENT, 'messages');
  await pressButton(t('thread.earlier'));
  expect(within(queryDialog()).getByText('Rafael Nunes')).toBeVisible();
});

test('Settings shows the profile and the psychologist', async () => {
  await launchApp(PATIENT, 'settings');
  expect(screen.getByText('Ana Souza')).toBeVisible();
  expect(screen.getByText('Helena Prado · CRP 06/123456')).toBeVisible();
});

test('the psychologist screen shows the link date and the emergency contact', async () => {
  await launchApp(PATIENT, 'settings/psychologist');
  expect(screen.getByText('Vínculo desde 1 jan 2027')).toBeVisible();
  expect(screen.getByLabelText(t('care.contactName'))).toHaveDisplayValue('Lúcia Souza');
});

test('ending the link asks first', async () => {
  await launchApp(PATIENT, 'settings/psychologist');
  await pressButton(t('care.endLink'));
  expect(
    within(queryDialog()).getByText(t('care.endLinkBody', { name: 'Helena Prado' })),
  ).toBeVisible();
  expect(callFunction).not.toHaveBeenCalled();
});

test('Profile shows the formatted phone number and CPF', async () => {
  await launchApp(PATIENT, 'settings/profile');
  expect(screen.getByLabelText(t('field.phone'))).toHaveDisplayValue('(11) 90000-0000');
  expect(screen.getByText('529.982.247-25')).toBeVisible();
});

test('account deletion says what the psychologist keeps', async () => {
  await launchApp(PATIENT, 'settings/delete-account');
  expect(screen.getByText(t('deletion.kept.patient'))).toBeVisible();
});

describe('with a check-in saved offline', () => {
  beforeEach(async () => {
    await launchApp(PATIENT);
    await act(async () => setConnected(false));
    await pressControl('radio', t('mood.4'));
    await pressButton(t('checkIn.save'));
  });

  test('the unsent list shows it', async () => {
    await pressButton(t('sync.view'));
    expect(screen.getByText('20 jan 2027 · Bem')).toBeVisible();
  });

  test('signing out asks first', async () => {
    await pressButton(t('tab.Settings'));
    await pressButton(t('settings.signOut'));
    expect(
      within(queryDialog()).getByText(`${t('signOut.body', { count: 1 })} • Check-in`),
    ).toBeVisible();
  });
});
