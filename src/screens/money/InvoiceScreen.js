import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SharePaperButton } from '../../components/SharePaperButton';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { EmptyState, QueryView, Skeleton } from '../../components/states';
import { useInvoice } from '../../hooks/money';
import { InvoiceEditor } from './InvoiceEditor';
import { InvoiceView } from './InvoiceView';

export function InvoiceScreen({ route }) {
  const { t } = useTranslation();
  const query = useInvoice(route.params?.tripId);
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

  const renderActions = (trip) => query.data && <SharePaperButton trip={trip} paper="invoice" />;
  const skeleton = <Skeleton hasBanner />;
  return (
    <TripScreenFrame
      title={t('invoice.title')}
      renderActions={renderActions}
      skeleton={skeleton}
      hasStaleNotice={false}
      isFreshRequired
    >
      {(trip) => (
        <QueryView query={query} skeleton={skeleton} isFreshRequired>
          {(invoice) => renderInvoice(trip, invoice)}
        </QueryView>
      )}
    </TripScreenFrame>
  );
}
