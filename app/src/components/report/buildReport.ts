import {
  computePeriodFigures,
  countEmotions,
  getAssignmentOutcome,
  getCheckInClockTime,
  SCALE_MAXIMUM,
  toAssignmentFacts,
  type ActivityItem,
  type Answer,
  type Assignment,
  type CheckIn,
  type ClinicalNote,
  type DateRange,
  type Summary,
  type User,
} from '@entretempo/domain';
import {
  describeAdherence,
  describeCheckInDetails,
  formatAverageMood,
  joinDetails,
} from '../../i18n/descriptions';
import type { Translator } from '../../i18n/translator';
import type { ReportRecords } from '../../services/repositories/reportRepository';
import { html, type Markup } from './markup';
import { buildReportChart } from './reportChart';
import { buildReportPage } from './reportPage';

export interface ReportInput extends ReportRecords {
  psychologist: Pick<User, 'name' | 'crp'>;
  summary: Summary;
  period: DateRange;
}

type TableRow = (Markup | string)[];

function buildUserText(text: string): Markup {
  return html`<span class="text">${text}</span>`;
}

function buildTable(
  title: string,
  headings: string[],
  rows: TableRow[],
  patientName: string,
  { t }: Translator,
): Markup {
  // The heading row repeats on every page, so it also identifies a loose sheet.
  const pageMark = html`<span>${patientName} · ${t('report.confidential')}</span>`;
  if (rows.length === 0)
    return html`<h2>${title}</h2>
      <p class="subtle">${t('report.nothing')}</p>`;
  return html`<h2>${title}</h2>
    <table>
      <colgroup>
        <col />
        <col />
      </colgroup>
      <thead>
        <tr>
          ${headings.map((heading, index) => html`<th>${heading}${index === headings.length - 1 && pageMark}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (cells) =>
            html`<tr>
              ${cells.map((cell) => html`<td>${cell}</td>`)}
            </tr>`,
        )}
      </tbody>
    </table>`;
}

function buildCheckInRow(checkIn: CheckIn, translator: Translator): TableRow {
  return [
    `${translator.formatDate(checkIn.date, 'full')}, ${getCheckInClockTime(checkIn)}`,
    `${checkIn.mood} · ${translator.t(`mood.${checkIn.mood}`)}`,
    html`<p class="subtle">${describeCheckInDetails(checkIn, translator)}</p>
      ${buildUserText(checkIn.note)}`,
  ];
}

function describeAnswer(item: ActivityItem, answer: Answer | undefined, { t }: Translator): string {
  if (typeof answer === 'number')
    return t('common.fraction', { value: answer, total: SCALE_MAXIMUM });
  return (
    (Array.isArray(answer) ? answer.map((index) => item.options[index]).join('; ') : answer) ||
    t('activity.noAnswer')
  );
}

function buildAssignmentRow(
  assignment: Assignment,
  summary: Summary,
  translator: Translator,
): TableRow {
  const {
    answers,
    template_snapshot: { title, items },
  } = assignment;
  const answerLines =
    answers &&
    items.map(
      (item) =>
        html`<p>
          <span class="subtle">${item.prompt}</span>
          ${buildUserText(describeAnswer(item, answers[item.id], translator))}
        </p>`,
    );
  return [
    translator.formatDate(assignment.due_date, 'full'),
    translator.t(`outcome.${getAssignmentOutcome(toAssignmentFacts(assignment), summary.as_of)}`),
    html`<b>${title}</b>${answerLines}`,
  ];
}

function buildNoteRow(
  { date, kind, review, body, conflict }: ClinicalNote,
  { t, formatDate }: Translator,
): TableRow {
  return [
    formatDate(date, 'full'),
    joinDetails([t(`noteKind.${kind}`), review && t(`reviewAction.${review.action}`)]),
    buildUserText(conflict ? `${body}\n\n${t('note.conflict')}\n${conflict.body}` : body),
  ];
}

function buildFigures(
  { period, checkIns, assignments, summary }: ReportInput,
  translator: Translator,
): Markup {
  const { t } = translator;
  const figures = computePeriodFigures(
    period,
    checkIns,
    assignments.map(toAssignmentFacts),
    summary.as_of,
  );
  const cells = [
    [
      formatAverageMood(figures.averageMood, translator) ?? t('common.noneYet'),
      t('report.averageMood'),
    ],
    [
      t('common.fraction', { value: figures.checkInCount, total: figures.dayCount }),
      t('report.daysWithCheckIn'),
    ],
    [figures.doneCount, t('brief.activitiesDone')],
    [figures.missedCount, t('report.activitiesMissed')],
  ];
  return html`<div class="figures">
    ${cells.map(([value, label]) => html`<div><b>${value}</b>${label}</div>`)}
  </div>`;
}

/** Returns the report as a complete HTML document. */
export function buildReport(input: ReportInput, translator: Translator): string {
  const { t, formatDate } = translator;
  const { psychologist, summary, period, checkIns, assignments, notes } = input;
  const emotions = countEmotions(checkIns).map(
    ({ emotion, count }) => `${t(`emotion.${emotion}`)} (${count})`,
  );

  const body = html`
    <header><b>${psychologist.name} · CRP ${psychologist.crp}</b><span>Entretempo</span></header>
    <h1>${summary.patient_name}</h1>
    <p>
      ${t('report.title')} · ${formatDate(period.from, 'full')} – ${formatDate(period.to, 'full')}
    </p>
    ${buildFigures(input, translator)}
    <h2>${t('report.adherenceOn', { date: formatDate(summary.as_of, 'full') })}</h2>
    <p>${describeAdherence(summary, translator)}</p>
    ${
      checkIns.length > 0 &&
      html`<h2>${t('insights.mood')}</h2>
        ${buildReportChart(checkIns, period, translator)}
        <p class="subtle">${joinDetails(emotions)}</p>`
    }
    ${buildTable(
      t('patientTab.checkIns'),
      [t('note.date'), t('insights.mood'), t('report.entry')],
      checkIns.map((checkIn) => buildCheckInRow(checkIn, translator)),
      summary.patient_name,
      translator,
    )}
    ${buildTable(
      t('patientTab.activities'),
      [t('assign.dueDate'), t('report.status'), t('assign.activity')],
      assignments.map((assignment) => buildAssignmentRow(assignment, summary, translator)),
      summary.patient_name,
      translator,
    )}
    ${
      notes &&
      buildTable(
        t('report.notes'),
        [t('note.date'), t('note.kind'), t('note.text')],
        notes.map((note) => buildNoteRow(note, translator)),
        summary.patient_name,
        translator,
      )
    }
    <footer class="subtle">${t('report.footer')}</footer>
  `;
  return buildReportPage(translator.language, t('report.title'), body);
}
