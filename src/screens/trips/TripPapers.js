import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SharePapersRow } from '../../components/SharePapersRow';
import { StatusTag } from '../../components/labels';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { formatDayAndTime } from '../../lib/dates';
import { describeDocuments } from '../../lib/trips';

/** @param {{ trip: import('../../api/generated/client').Trip }} props */
export function TripPapers({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = (name) => () => navigation.navigate(name, { tripId: trip.id });
  const [pod] = trip.pods;
  return (
    <Section title={t('trips.papers')}>
      <RowGroup>
        {pod && (
          <ListRow
            icon="checkmark-done"
            tone="success"
            title={t('pod.title')}
            subtitle={`${pod.receiverName} · ${formatDayAndTime(pod.capturedAt)}`}
            onPress={openScreen('Pod')}
          />
        )}
        {trip.invoiceStatus && (
          <ListRow
            icon="receipt-outline"
            title={t('invoice.title')}
            trailing={<StatusTag type="invoice" status={trip.invoiceStatus} />}
            onPress={openScreen('Invoice')}
          />
        )}
        <ListRow
          icon="document-text-outline"
          title={t('documents.title')}
          subtitle={describeDocuments(trip)}
          onPress={openScreen('TripDocuments')}
        />
        <SharePapersRow trip={trip} />
      </RowGroup>
    </Section>
  );
}
