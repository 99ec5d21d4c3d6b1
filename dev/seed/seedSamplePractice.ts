import { crc32 } from 'node:zlib';
import {
  DAY_MS,
  foldText,
  getFirstName,
  type ActivityContent,
  type Stored,
  type User,
} from '@entretempo/domain';
import { randomLcg } from 'd3-random';
import { listStarters } from '../../app/src/i18n/starters';
import { reflectReviews } from '../../functions/src/followUp/onNoteWritten';
import { endLink } from '../../functions/src/links/archiveLink';
import { readDocument } from '../../functions/src/platform/documents';
import { seedInvite, seedUser } from './accounts';
import type { HistoryPlan } from './buildHistory';
import { buildNoteRecords, buildTemplateRecord, SAMPLE_CONTENT, type Care } from './records';
import { seedPatient } from './seedPatient';
import { writeRecords } from './writeRecords';

const [thoughtRecord, goodThings] = listStarters('pt') as ActivityContent[] as [
  ActivityContent,
  ActivityContent,
];
const REPLAYED_DAYS_AGO = [24, 16, 7, 4, 3, 2, 1, 0];
const USUAL_PLAN: HistoryPlan = {
  dayCount: 90,
  recentMoods: '',
  usualMoods: '334444-',
  activities: [[thoughtRecord, 'weekly', 3]],
  messageCount: 0,
};

const PATIENTS: Record<string, Partial<HistoryPlan>> = {
  // Steady
  'Ana Souza': {
    recentMoods: '-4454434544545-',
    activities: [
      [thoughtRecord, 'weekly', 1],
      [SAMPLE_CONTENT, 'weekly', 4],
    ],
    messageCount: 4,
  },
  'Bruno Lima': { recentMoods: '3-4-343-4-43-4' },
  'Felipe Araújo': { recentMoods: '43443-4434434-', activities: [] },
  'Isabela Cardoso': {
    recentMoods: '54455445-45544',
    activities: [[goodThings, 'weekly', 2]],
    messageCount: 4,
  },
  // Improving
  'Carla Rocha': { usualMoods: '2222-', recentMoods: '122-323333-33434434454', messageCount: 4 },
  'Pedro Teixeira': { dayCount: 40, usualMoods: '233-', recentMoods: '3233-333434-44' },
  // Low
  'Diego Alves': { recentMoods: '4343-3322-2121', messageCount: 3 },
  'Renata Barros': { usualMoods: '2333-', recentMoods: '32322-2222-222' },
  // Falling
  'João Costa': { recentMoods: '5454545433-323', messageCount: 2 },
  // Silent
  'Marina Melo': { recentMoods: '44-34-33-3----' },
  // New
  'Lucas Pires': { dayCount: 0, recentMoods: '-', activities: [] },
};

function buildProfile(name: string): Pick<User, 'name' | 'email'> {
  return { name, email: `${foldText(getFirstName(name))}@entretempo.test` };
}

function seedSamplePatient(
  psychologist: Stored<User>,
  name: string,
  plan: Partial<HistoryPlan>,
  replayedDaysAgo = REPLAYED_DAYS_AGO,
): Promise<Care> {
  const emergencyContact =
    name === 'Diego Alves' ? { name: 'Lúcia Alves', phone: '11900000001' } : null;
  return seedPatient(
    psychologist,
    { ...buildProfile(name), emergency_contact: emergencyContact },
    { ...USUAL_PLAN, ...plan },
    replayedDaysAgo,
    // Seeded per patient, so that the screen tours meet the same data on every run.
    randomLcg(crc32(name)),
  );
}

async function seedReview(care: Care): Promise<void> {
  const summary = await readDocument('summaries', care.linkId);
  if (!summary) return;
  const review = {
    action: 'called' as const,
    episode_ids: summary.episodes.map((episode) => episode.id),
    seen_very_low_revisions: summary.very_low_revisions,
  };
  await writeRecords(
    buildNoteRecords(care, summary.as_of, 'Conversamos por telefone. Antecipamos a sessão.', {
      kind: 'alert_review',
      review,
    }),
  );
  await reflectReviews(care.linkId, review.episode_ids);
}

const now = Date.now();
const helena = await seedUser('psychologist', buildProfile('Helena Prado'));
const rafael = await seedUser('psychologist', { ...buildProfile('Rafael Nunes'), crp: '05/54321' });

const cares = await Promise.all(
  Object.entries(PATIENTS).map(([name, plan]) => seedSamplePatient(helena, name, plan)),
);
await Promise.all(cares.filter((care) => care.patient.name === 'Renata Barros').map(seedReview));

const archived = await seedSamplePatient(
  helena,
  'Tereza Campos',
  { recentMoods: `44545${'-'.repeat(20)}`, activities: [] },
  [20],
);
await endLink(archived.linkId, now - 20 * DAY_MS);

await seedSamplePatient(rafael, 'Otávio Ramos', { recentMoods: '344-434' });
await seedInvite(helena, buildProfile('Gabriela Dias'), now - 2 * DAY_MS);
await seedInvite(helena, buildProfile('Vitor Moura'), now - 16 * DAY_MS);
await writeRecords(
  [thoughtRecord, goodThings, SAMPLE_CONTENT].map((content) =>
    buildTemplateRecord(helena, content),
  ),
);
