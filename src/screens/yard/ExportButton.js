import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { runMutation } from '../../components/feedback';
import { useExportContainers } from '../../hooks/yards';

/** Shares the containers that match `filter` as a CSV file. */
export function ExportButton({ yardId, filter }) {
  const { t } = useTranslation();
  const download = useExportContainers(yardId);
  return (
    <IconButton
      icon={download.isPending ? 'hourglass-outline' : 'download-outline'}
      label={t('insights.export')}
      isPlain
      onPress={() => download.isPending || runMutation(download, { input: filter })}
    />
  );
}
