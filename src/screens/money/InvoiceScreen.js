import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { runMutation } from '../../components/feedback';
import { EmptyState, QueryView } from '../../components/states';
import { useInvoice, useSharePaper } from '../../hooks/money';
import { useTrip } from '../../hooks/trips';
import { InvoiceEditor } from './InvoiceEditor';
import { InvoiceView } from './InvoiceView';

export function InvoiceScreen({ route }) {
  const { t } = useTranslation();
  const query = useInvoice(route.params?.tripId);
  const sharePaper = useSharePaper(useTrip(route.params?.tripId).data);
  const [isCorrecting, setIsCorrecting] = useState(false);

  function renderInvoice(trip, invoice) {
    const status = invoice?.status ?? 'draft';
    if (trip.viewer.isProvider && (status === 'draft' || (status === 'disputed' && isCorrecting)))
      return <InvoiceEditor trip={trip} invoice={invoice} onSent={() => setIsCorrecting(false)} />;
    if (invoice)
      return (
        <InvoiceView
          trip={trip}
          invoice={invoice}
          onRefresh={query.refetch}
          onCorrect={() => setIsCorrecting(true)}
        />
      );
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('invoice.emptyTitle')}
        message={t('invoice.emptyMessage', { name: trip.provider.name })}
      />
    );
  }

  const shareButton = query.data && (
    <IconButton
      icon={sharePaper.isPending ? 'hourglass-outline' : 'download-outline'}
      label={t('invoice.sharePdf')}
      isPlain
      onPress={() => sharePaper.isPending || runMutation(sharePaper, { input: 'invoice' })}
    />
  );
  return (
    <TripScreenFrame title={t('invoice.title')} actions={shareButton} hasStaleNotice={false} isFreshRequired>
      {(trip) => (
        <QueryView query={query} isFreshRequired>
          {(invoice) => renderInvoice(trip, invoice)}
        </QueryView>
      )}
    </TripScreenFrame>
  );
}
