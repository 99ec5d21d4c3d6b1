import {
  getLaterDate,
  getRangeEndingOn,
  type DateRange,
  type Stored,
  type Summary,
} from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DateButton } from '../../components/calendar/DatePicker';
import { buildReport } from '../../components/report/buildReport';
import { SubmitButton } from '../../components/ui/ActionFeedback';
import { Card } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Checkbox';
import { ChipGroup } from '../../components/ui/Chip';
import { LiveScreen } from '../../components/ui/LiveScreen';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useNoteScope } from '../../hooks/useNotes';
import { useSummary } from '../../hooks/useSummaries';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import type { PsychologistScreenProps } from '../../navigation/routes';
import { printHtml, sharePdf } from '../../services/device/files';
import { fetchReportRecords } from '../../services/repositories/reportRepository';

const PRESETS = [14, 30, 90, 'all'] as const;
type Preset = (typeof PRESETS)[number];

function getPresetPeriod(preset: Preset, { linked_on, as_of }: Summary): DateRange {
  return {
    from:
      preset === 'all' ? linked_on : getLaterDate(linked_on, getRangeEndingOn(as_of, preset).from),
    to: as_of,
  };
}

function ReportForm({ summary }: { summary: Stored<Summary> }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const psychologist = useUser();
  const scope = useNoteScope(summary.id);
  const [choice, setChoice] = useState<Preset | DateRange>(30);
  const [includesNotes, setIncludesNotes] = useState(false);
  const isCustom = typeof choice === 'object';
  const period = isCustom ? choice : getPresetPeriod(choice, summary);

  async function generateHtml(): Promise<string> {
    return buildReport(
      {
        psychologist,
        summary,
        period,
        ...(await fetchReportRecords(scope, period, includesNotes)),
      },
      translator,
    );
  }
  const printing = useAction(async () => printHtml(await generateHtml()));
  const sharing = useAction(async () =>
    sharePdf?.(`entretempo-${period.from}-${period.to}.pdf`, await generateHtml()),
  );

  return (
    <Screen
      title={t('report.open')}
      subtitle={summary.patient_name}
      hasBackButton
      footer={
        <>
          {sharePdf && (
            <SubmitButton
              label={t('report.share')}
              icon="share"
              status={sharing}
              onPress={sharing.run}
            />
          )}
          <SubmitButton
            label={t('report.print')}
            icon="printer"
            variant={sharePdf ? 'secondary' : 'primary'}
            status={printing}
            onPress={printing.run}
          />
        </>
      }
    >
      <Card title={t('report.period')}>
        <ChipGroup
          label={t('report.period')}
          options={PRESETS}
          value={isCustom ? null : choice}
          getLabel={(preset) =>
            preset === 'all' ? t('report.wholePeriod') : t('report.days', { days: preset })
          }
          onChange={setChoice}
        />
        <View className="flex-row flex-wrap gap-2">
          <DateButton
            label={t('report.from')}
            value={period.from}
            bounds={{ from: summary.linked_on, to: period.to }}
            onChange={(from) => setChoice({ ...period, from })}
          />
          <DateButton
            label={t('report.to')}
            value={period.to}
            bounds={{ from: period.from, to: summary.as_of }}
            onChange={(to) => setChoice({ ...period, to })}
          />
        </View>
      </Card>
      <Card title={t('report.contents')}>
        <Text variant="small">{t('report.contentsBody')}</Text>
        <Checkbox
          label={t('report.includeNotes')}
          isChecked={includesNotes}
          onChange={setIncludesNotes}
        />
        {includesNotes && <Notice tone="watch" icon="lock" body={t('report.notesWarning')} />}
      </Card>
    </Screen>
  );
}

export function ReportScreen({ route }: PsychologistScreenProps<'Report'>): ReactNode {
  const { t } = useTranslator();
  return (
    <LiveScreen title={t('report.open')} source={useSummary(route.params.linkId)}>
      {(summary) => <ReportForm key={summary.id} summary={summary} />}
    </LiveScreen>
  );
}
