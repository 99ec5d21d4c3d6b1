import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  listDocuments,
  readDocument,
  setListenerError,
  updateDocument,
} from '../standIns/firestore';
import { callFunction } from '../standIns/functions';
import { fillField, pressButton, pressControl, queryDialog, t } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { PSYCHOLOGIST, SESSION_NOTE, TEXT_ANSWER } from '../support/practice';

beforeEach(() => launchApp(PSYCHOLOGIST, 'patients/link-diego'));

test('the overview shows the alert and the lowest day', async () => {
  expect(
    screen.getByText(t('alert.since', { reason: t('reason.low_mood.name'), date: '20 jan' })),
  ).toBeVisible();
  expect(screen.getByText('“Quase não dormi e não consegui ir trabalhar.”')).toBeVisible();
});

test('the check-ins tab starts with the latest check-in', async () => {
  const [firstEntry, secondEntry] = screen.getAllByText(/, 00:00 · /);
  expect(firstEntry).toHaveTextContent('Ontem, 00:00 · Muito mal');
  expect(secondEntry).toHaveTextContent('18 jan, 00:00 · Mal');
});

test('the review dialog records what was done', async () => {
  await pressButton(t('review.open'));
  await pressControl('radio', t('reviewAction.called'));
  await pressButton(t('review.save'));
  expect(listDocuments('clinicalNotes').at(-1)).toMatchObject({
    kind: 'alert_review',
    review: { action: 'called' },
  });
});

describe('a review draft whose alert has ended', () => {
  let episodes;
  beforeEach(async () => {
    episodes = readDocument('summaries', 'link-diego').episodes;
    await pressButton(t('review.open'));
    await pressControl('radio', t('reviewAction.no_action'));
    await fireEvent(queryDialog(), 'requestClose');
    const laterEpisode = { ...episodes[0], id: 'link-diego_9' };
    await act(async () => updateDocument('summaries', 'link-diego', { episodes: [laterEpisode] }));
  });

  test('is saved for that alert, not for a later one', async () => {
    await pressButton(t('review.continue'));
    await pressButton(t('review.save'));
    expect(listDocuments('clinicalNotes').at(-1).review.episode_ids).toEqual(
      episodes.map(({ id }) => id),
    );
  });
});

describe('with an unreachable timeline that is a week behind the summary', () => {
  beforeEach(() =>
    act(async () => {
      setListenerError('timelines', 'unreachable');
      updateDocument('summaries', 'link-diego', { as_of: '2027-01-27' });
    }),
  );

  test('the brief does not count that week as missed', async () => {
    expect(screen.getByText('5 de 7')).toBeVisible();
  });

  test('the overview says when the records were last updated', async () => {
    expect(screen.getByText(t('patient.cachedRecords', { time: 'Hoje, 15:00' }))).toBeVisible();
  });

  test('the adherence dialog draws no days', async () => {
    await pressButton(t('adherence.explain'));
    expect(within(queryDialog()).queryAllByRole('img')).toHaveLength(0);
  });
});

test('relative dates follow a patient who is already on the next date', async () => {
  await act(async () => updateDocument('summaries', 'link-diego', { as_of: '2027-01-21' }));
  expect(screen.getByText('19 jan, 00:00 · Muito mal')).toBeVisible();
});

test('an activity that was overdue at archiving shows as missed', async () => {
  const { id } = listDocuments('assignments').findLast(({ status }) => status === 'overdue');
  updateDocument('assignments', id, { status: 'cancelled', missed_before_archive: true });
  await pressControl('tab', t('patientTab.activities'));
  expect(screen.getByText(t('outcome.missed'))).toBeVisible();
});

test('the adherence dialog shows the days behind the figure', async () => {
  await pressButton(t('adherence.explain'));
  expect(within(queryDialog()).getAllByRole('img')).toHaveLength(14);
  expect(screen.getByRole('img', { name: '19 jan: Muito mal' })).toBeVisible();
});

test('the alert history lists the open episode', async () => {
  await pressButton(t('alert.history'));
  expect(within(queryDialog()).getByText(t('reason.low_mood.name'))).toBeVisible();
});

test('the activities tab shows submitted answers', async () => {
  await pressControl('tab', t('patientTab.activities'));
  await pressButton(t('sent.showAnswers'));
  expect(screen.getByText(TEXT_ANSWER)).toBeVisible();
});

test('the games tab lists each score', async () => {
  await pressControl('tab', t('patientTab.games'));
  expect(screen.getByText('700 pontos')).toBeVisible();
  expect(screen.getByText('640 pontos')).toBeVisible();
});

test('the notes tab lists the session note', async () => {
  await pressControl('tab', t('patientTab.notes'));
  expect(screen.getByText(SESSION_NOTE)).toBeVisible();
});

test('the versions dialog keeps the earlier text of an edited note', async () => {
  await pressControl('tab', t('patientTab.notes'));
  await pressButton(t('note.edit'));
  await fillField(t('note.edit'), 'Texto revisado.');
  await fireEvent.press(screen.getAllByRole('button', { name: t('note.save') }).at(-1));
  await pressButton(t('note.showVersions'));
  expect(within(queryDialog()).getByText(SESSION_NOTE)).toBeVisible();
  expect(within(queryDialog()).getByText('Texto revisado.')).toBeVisible();
});

test('the menu offers a call to the patient', async () => {
  await pressButton(t('patient.moreActions'));
  expect(within(queryDialog()).getByText('(11) 90000-0000')).toBeVisible();
});

test('archiving asks first', async () => {
  await pressButton(t('patient.moreActions'));
  await pressButton(new RegExp(t('archive.action')));
  expect(
    within(queryDialog()).getByText(t('archive.confirmTitle', { name: 'Diego Alves' })),
  ).toBeVisible();
  expect(callFunction).not.toHaveBeenCalled();
});

test('the report takes its first date from the calendar dialog', async () => {
  await pressButton(t('patient.moreActions'));
  await pressButton(/Relatório em PDF/);
  await pressButton('De: 1 jan');
  await pressControl('radio', '10 jan 2027');
  expect(screen.getByRole('button', { name: 'De: 10 jan' })).toBeVisible();
});
