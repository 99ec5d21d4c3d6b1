import { encodeDocument } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useUnsentRecords } from '../../hooks/useOutboxRecords';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { exportJsonFile } from '../../services/device/files';
import { fetchOwnData } from '../../services/repositories/ownDataRepository';
import { useToday } from '../../stores/device';
import { SubmitButton } from '../ui/ActionFeedback';

export function DownloadDataButton(): ReactNode {
  const { t } = useTranslator();
  const user = useUser();
  const today = useToday();
  const unsentRecords = useUnsentRecords().map(({ kind, id, payload }) => ({ kind, id, payload }));

  const download = useAction(async () => {
    // Encoding turns instants into dates, which serialise as ISO 8601.
    const contents = encodeDocument({
      exported_on: today,
      ...(await fetchOwnData(user)),
      unsentRecords,
    });
    await exportJsonFile(`entretempo-${today}.json`, JSON.stringify(contents, null, 2));
  });

  return (
    <SubmitButton
      label={t('settings.download')}
      icon="download"
      variant="secondary"
      status={download}
      onPress={download.run}
    />
  );
}
