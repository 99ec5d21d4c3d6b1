import { selectPsychologistRecords } from '@entretempo/domain';
import { auth } from '../../functions/src/platform/firebase';
import { runQuery } from '../support/scenario';

// Each stop is [name, ...steps]. A step is a path to open, or "role:label" of a control to click.
// The label is a message key, or sample text. Stops continue from the previous one.

export const VISITOR_TOUR = [
  ['welcome', '/'],
  ['privacy', 'button:privacy.title'],
  ['sign-in', '/sign-in'],
  ['reset', 'button:signIn.forgotPassword'],
  ['patient-sign-up', '/invite?code=ACDE2345'],
  ['psychologist-sign-up-errors', '/sign-up', 'button:signUp.submit'],
];

export const PATIENT_TOUR = [
  ['home'],
  ['help', 'button:help.open'],
  [
    'check-in',
    'button:common.back',
    'radio:mood.5',
    'checkbox:emotion.calm',
    'slider:checkIn.intensity',
  ],
  ['check-in-crisis', 'radio:mood.1'],
  ['activities', 'button:common.back', 'tab:tab.Activities'],
  ['activity', 'button:Pausa do dia'],
  ['activities-done', 'button:common.back', 'tab:activities.tab.done'],
  ['activity-answers', 'button:Pausa do dia'],
  ['activities-overdue', 'button:common.back', 'tab:activities.tab.overdue'],
  ['games', 'tab:tab.Games'],
  ['game-how-to', 'button:game.memory.title'],
  ['memory', 'button:game.start', 'button: 6, '],
  ['game-paused', 'button:game.pause'],
  ['stroop', 'button:common.back', 'button:game.stroop.title', 'button:stroop.startPractice'],
  ['sequence', 'button:common.back', 'button:game.sequence.title', 'button:game.start'],
  ['progress', 'button:common.back', 'tab:tab.Progress'],
  ['patient-thread', 'tab:tab.Messages'],
  ['patient-settings', '/settings'],
  ['care', 'button:care.title'],
  ['end-link', 'button:care.endLink'],
  ['profile', 'button:common.notNow', 'button:common.back', 'button:profile.edit'],
  ['patient-deletion', 'button:common.back', 'button:deletion.title'],
  ['redeem-invite', '/invite?code=ACDE2345'],
  ['unsent', '/unsent'],
];

export const NEW_PATIENT_TOUR = [
  ['new-home'],
  ['new-activities', 'tab:tab.Activities'],
  ['new-progress', 'tab:tab.Progress'],
  ['new-thread', 'tab:tab.Messages'],
];

export async function buildPsychologistTour() {
  const { uid } = await auth.getUserByEmail('rafael@entretempo.test');
  const [foreignLink] = await runQuery(selectPsychologistRecords('careLinks', uid));
  return [
    ['dashboard'],
    ['filters', 'button:dashboard.filterAndSort'],
    ['archived', 'radio:view.archived', 'button:dashboard.showList'],
    ['invites', 'radio:view.invites'],
    ['invite-patient', 'radio:view.all', 'button:invite.title'],
    ['patient', 'button:common.back', 'button:Diego Alves'],
    ['review', 'button:review.open'],
    ['adherence', 'button:common.close', 'button:adherence.explain'],
    ['alert-history', 'button:common.close', 'button:alert.history'],
    [
      'patient-activities',
      'button:common.close',
      'tab:patientTab.activities',
      'button:sent.showAnswers',
    ],
    ['patient-games', 'tab:patientTab.games'],
    ['patient-notes', 'tab:patientTab.notes'],
    ['patient-menu', 'button:patient.moreActions'],
    ['report', 'button:report.open'],
    ['library', '/library'],
    ['builder', 'button:common.edit'],
    ['builder-preview', 'tab:builder.mode.preview'],
    ['assign', 'button:common.back', 'button:assign.open'],
    ['inbox', 'button:common.back', 'tab:tab.Inbox'],
    ['psychologist-thread', 'button:Carla Rocha', 'checkbox:thread.encouragement'],
    ['psychologist-settings', 'button:common.back', 'tab:tab.Settings'],
    ['psychologist-deletion', 'button:deletion.title', 'button:deletion.start'],
    ['not-allowed', `/patients/${foreignLink.id}`],
  ];
}
