import { useTranslation } from 'react-i18next';
import { useSharePaper } from '../hooks/money';
import { IconButton } from './Button';
import { runMutation } from './feedback';

/**
 * A header action that shares one of the trip's PDFs; see `useSharePaper`.
 * @param {{ trip: import('../api/generated/client').Trip, paper: string }} props
 */
export function SharePaperButton({ trip, paper }) {
  const { t } = useTranslation();
  const sharePaper = useSharePaper(trip);
  return (
    <IconButton
      icon={sharePaper.isPending ? 'hourglass-outline' : 'download-outline'}
      label={t('invoice.sharePdf')}
      isPlain
      onPress={() => sharePaper.isPending || runMutation(sharePaper, { input: paper })}
    />
  );
}
