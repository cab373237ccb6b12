import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharePaper } from '../hooks/money';
import { hasReached, hasSentPod } from '../lib/trips';
import { ActionSheet } from './Sheet';
import { runMutation } from './feedback';
import { ListRow } from './rows';

/**
 * A row that offers each of the trip's PDFs that exists so far.
 * @param {{ trip: import('../api/generated/client').Trip }} props
 */
export function SharePapersRow({ trip }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const sharePaper = useSharePaper(trip);
  const papers = [
    trip.account && 'booking-confirmation',
    hasReached(trip, 'loaded') && 'lorry-receipt',
    hasSentPod(trip) && 'pod',
    trip.invoiceStatus && 'invoice',
  ].filter(Boolean);
  const actions = papers.map((paper) => ({
    icon: 'document-outline',
    title: t(`papers.${paper}`),
    onPress: () => runMutation(sharePaper, { input: paper }),
  }));
  return (
    <>
      <ListRow
        icon="share-outline"
        title={t('papers.share')}
        subtitle={sharePaper.isPending ? t('papers.preparing') : actions.map(({ title }) => title).join(', ')}
        isDisabled={sharePaper.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={t('papers.share')} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
