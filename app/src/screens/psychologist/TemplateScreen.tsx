import { activityContentSchema, type ActivityContent } from '@entretempo/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { TemplateBuilder, TemplatePreview } from '../../components/activities/TemplateBuilder';
import { useExitGuard } from '../../components/forms/useExitGuard';
import { SubmitButton } from '../../components/ui/ActionFeedback';
import { LiveScreen } from '../../components/ui/LiveScreen';
import { Screen } from '../../components/ui/Screen';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { useRequestId } from '../../hooks/useRequestId';
import { useTemplates } from '../../hooks/useTemplates';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { listStarters } from '../../i18n/starters';
import type { PsychologistScreenProps } from '../../navigation/routes';
import { saveTemplate } from '../../services/repositories/templateRepository';
import { readDraft, writeDraft } from '../../stores/drafts';
import { showToast } from '../../stores/toast';

const BLANK_CONTENT: ActivityContent = { title: '', instructions: '', items: [] };
const MODES = ['edit', 'preview'] as const;

interface TemplateEditorProps {
  /** Undefined for a new template. */
  templateId?: string;
  draftKey: string;
  initialContent: ActivityContent;
}

function TemplateEditor({ templateId, draftKey, initialContent }: TemplateEditorProps): ReactNode {
  const { t } = useTranslator();
  const userId = useUser().id;
  const [newTemplateId] = useRequestId();
  const [mode, setMode] = useState<(typeof MODES)[number]>('edit');
  const [isSaved, setIsSaved] = useState(false);
  const [restoredDraft] = useState(() => readDraft<ActivityContent>(draftKey));

  const { control, status, submit } = useValidatedForm(
    activityContentSchema,
    restoredDraft ?? initialContent,
    async (content) => {
      await saveTemplate(templateId ?? newTemplateId, userId, content);
      showToast(t('builder.saved'));
      setIsSaved(true);
    },
  );
  const values = useWatch({ control }) as ActivityContent;
  const { isDirty } = useFormState({ control });
  const { hasUnsavedWork, exitDialog } = useExitGuard(
    isDirty || restoredDraft !== undefined,
    isSaved,
  );

  // The prompt guards navigation; the draft guards a reload or a closed app.
  useEffect(
    () => writeDraft(draftKey, hasUnsavedWork ? values : undefined),
    [draftKey, hasUnsavedWork, values],
  );

  function submitTemplate(): void {
    // Validation errors appear in the builder.
    setMode('edit');
    submit();
  }

  return (
    <Screen
      title={t(templateId ? 'builder.editTitle' : 'builder.newTitle')}
      subtitle={templateId && t('builder.snapshotHint')}
      hasBackButton
      footer={<SubmitButton label={t('builder.save')} status={status} onPress={submitTemplate} />}
    >
      <SegmentedTabs
        label={t('builder.mode')}
        options={MODES}
        value={mode}
        getLabel={(option) => t(`builder.mode.${option}`)}
        onChange={setMode}
      />
      {mode === 'edit' ? (
        <TemplateBuilder control={control} />
      ) : (
        <TemplatePreview values={values} />
      )}
      {exitDialog}
    </Screen>
  );
}

export function TemplateScreen({ route }: PsychologistScreenProps<'Template'>): ReactNode {
  const { t, language } = useTranslator();
  const { templateId, starterId } = route.params ?? {};
  const templates = useTemplates();
  const draftKey = `template:${templateId ?? starterId ?? 'new'}`;

  if (!templateId) {
    const starter = listStarters(language).find(({ id }) => id === starterId);
    return (
      <TemplateEditor
        key={draftKey}
        draftKey={draftKey}
        initialContent={starter ?? BLANK_CONTENT}
      />
    );
  }
  const data = templates.data && (templates.data.find(({ id }) => id === templateId) ?? null);
  return (
    <LiveScreen title={t('builder.editTitle')} source={{ ...templates, data }}>
      {(template) => (
        <TemplateEditor
          key={draftKey}
          templateId={templateId}
          draftKey={draftKey}
          initialContent={template}
        />
      )}
    </LiveScreen>
  );
}
