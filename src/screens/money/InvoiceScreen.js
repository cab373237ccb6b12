import { useTranslation } from 'react-i18next';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { EmptyState, QueryView } from '../../components/states';
import { useInvoice } from '../../hooks/money';
import { InvoiceEditor } from './InvoiceEditor';
import { InvoiceView } from './InvoiceView';

export function InvoiceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useInvoice(route.params?.tripId);

  function renderInvoice(trip, invoice) {
    if (trip.viewer.isProvider && (invoice === null || invoice.status === 'draft'))
      return <InvoiceEditor trip={trip} invoice={invoice} />;
    if (invoice)
      return <InvoiceView trip={trip} invoice={invoice} onRefresh={query.refetch} navigation={navigation} />;
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('invoice.emptyTitle')}
        message={t('invoice.emptyMessage', { name: trip.provider.name })}
      />
    );
  }

  return (
    <TripScreenFrame title={t('invoice.title')} hasStaleNotice={false}>
      {(trip) => (
        <QueryView query={query} isFreshRequired>
          {(invoice) => renderInvoice(trip, invoice)}
        </QueryView>
      )}
    </TripScreenFrame>
  );
}
