import { screen, within } from '@testing-library/react-native';
import { listDocuments, updateDocument } from '../standIns/firestore';
import { callFunction } from '../standIns/functions';
import { fillField, pressButton, pressControl, queryDialog, t } from '../support/interactions';
import { launchApp, TABLET_WINDOW } from '../support/launchApp';
import { PATIENT, PSYCHOLOGIST } from '../support/practice';

test('the dashboard lists the patient with an alert first', async () => {
  await launchApp(PSYCHOLOGIST);
  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /Diego Alves|Ana Souza/ });
  expect(firstRow).toHaveTextContent(/Diego Alves.*2,0/);
  expect(secondRow).toHaveTextContent(/Ana Souza.*4,0/);
});

test('the filter dialog narrows the dashboard', async () => {
  await launchApp(PSYCHOLOGIST);
  await pressButton(t('dashboard.filterAndSort'));
  await pressControl('radio', `${t('view.unreviewed')} 1`);
  await pressButton(t('dashboard.showList'));
  expect(screen.getByText('Diego Alves')).toBeVisible();
  expect(screen.queryByText('Ana Souza')).toBeNull();
});

test('the archive lists an ended link', async () => {
  updateDocument('careLinks', 'link-gabriela', { status: 'archived', archived_on: '2026-12-01' });
  await launchApp(PSYCHOLOGIST);
  await pressButton(t('archive.showList'));
  expect(screen.getByRole('button', { name: /Gabriela Dias.*1 dez 2026/ })).toBeVisible();
});

test('the invite list shows an open invite with its code', async () => {
  await launchApp(PSYCHOLOGIST);
  await pressControl('radio', `${t('view.invites')} 1`);
  expect(screen.getByText('Gabriela Dias')).toBeVisible();
  expect(screen.getByText('ACDE2345')).toBeVisible();
});

test('inviting a patient shows the code', async () => {
  await launchApp(PSYCHOLOGIST, 'invite-patient');
  callFunction.mockResolvedValueOnce({ linkId: 'link-vitor', code: 'MNPQ6789' });
  await fillField(t('invite.patientName'), 'Vitor Moura');
  await fillField(t('invite.patientEmail'), 'vitor@entretempo.test');
  await pressButton(t('invite.submit'));
  expect(screen.getByText('MNPQ6789')).toBeVisible();
});

test('the library lists the templates and the starters', async () => {
  await launchApp(PSYCHOLOGIST, 'library');
  expect(screen.getByText('Reserve cinco minutos para você.')).toBeVisible();
  expect(screen.getByRole('heading', { name: t('library.starters') })).toBeVisible();
});

test('the builder opens with the items of the template', async () => {
  await launchApp(PSYCHOLOGIST, 'library');
  await pressButton(t('common.edit'));
  expect(screen.getByLabelText('Pergunta 1')).toHaveDisplayValue('Como foi a pausa?');
  expect(screen.getByLabelText('Opções do item 3')).toHaveDisplayValue('Respirar\nCaminhar');
});

test('the builder previews the form that the patient gets', async () => {
  await launchApp(PSYCHOLOGIST, 'library');
  await pressButton(t('common.edit'));
  await pressControl('tab', t('builder.mode.preview'));
  expect(screen.getByLabelText('Quanta calma ela trouxe?')).toBeVisible();
});

test('assigning sends the chosen patient and due date', async () => {
  await launchApp(PSYCHOLOGIST, 'library');
  await pressButton(t('assign.open'));
  await pressControl('checkbox', 'Ana Souza');
  await pressControl('radio', '25 jan 2027');
  await pressButton('Enviar para 1 paciente');
  expect(callFunction).toHaveBeenCalledWith(
    'assignActivity',
    expect.objectContaining({ linkIds: ['link-ana'], dueDate: '2027-01-25' }),
  );
});

test('the inbox previews the latest message', async () => {
  await launchApp(PSYCHOLOGIST, 'messages');
  expect(
    screen.getByRole('button', { name: /Ana Souza.*Podemos falar disso na sessão/ }),
  ).toBeVisible();
});

test('a thread sends a suggested encouragement', async () => {
  await launchApp(PSYCHOLOGIST, 'messages/link-ana');
  await pressControl('checkbox', t('thread.encouragement'));
  await pressButton(t('suggestion.rest.label'));
  await pressButton(t('thread.send'));
  expect(listDocuments('messages').at(-1)).toMatchObject({
    kind: 'encouragement',
    recipient_id: PATIENT.id,
  });
  expect(screen.getByText(t('suggestion.rest.text'))).toBeVisible();
});

test('Settings describes the reminder for a psychologist', async () => {
  await launchApp(PSYCHOLOGIST, 'settings');
  expect(screen.getByText(t('reminder.description.psychologist'))).toBeVisible();
});

test('account deletion asks for the password', async () => {
  await launchApp(PSYCHOLOGIST, 'settings/delete-account');
  await pressButton(t('deletion.start'));
  expect(within(queryDialog()).getByLabelText(t('field.password'))).toHaveProp(
    'secureTextEntry',
    true,
  );
});

test('an unknown patient is not allowed', async () => {
  await launchApp(PSYCHOLOGIST, 'patients/link-unknown');
  expect(screen.getByText(t('error.not_allowed'))).toBeVisible();
});

test('a tablet shows the dashboard beside the patient', async () => {
  await launchApp(PSYCHOLOGIST, 'patients/link-diego', TABLET_WINDOW);
  expect(screen.getByRole('button', { name: /Ana Souza/ })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Diego Alves' })).toBeVisible();
});
