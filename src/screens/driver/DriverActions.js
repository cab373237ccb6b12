import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseSheet } from '../../components/ExpenseSheet';
import { ReasonSheet } from '../../components/ReasonSheet';
import { SharePapersRow } from '../../components/SharePapersRow';
import { showSuccess } from '../../components/feedback';
import { ListRow, RowGroup } from '../../components/rows';
import { recordExpense, recordReport } from '../../hooks/driving';
import { callNumber } from '../../lib/links';
import { describeDocuments, hasReached, isActive } from '../../lib/trips';

const DELAY_REASONS = ['traffic', 'breakdown', 'checkpost', 'weather', 'waiting'];

/** @param {{ trip: import('../../api/generated/client').Trip }} props */
export function DriverActions({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const expenseTotal = trip.expenses.reduce((sum, expense) => sum + expense.amount, 0);
  return (
    <>
      <RowGroup>
        {isActive(trip) && (
          <ListRow
            icon="time-outline"
            title={t('driver.reportDelay')}
            onPress={() => setOpenSheet('delay')}
          />
        )}
        <ListRow
          icon="receipt-outline"
          title={t('expenses.add')}
          subtitle={
            expenseTotal > 0 && t('expenses.recorded', { count: trip.expenses.length, amount: expenseTotal })
          }
          onPress={() => setOpenSheet('expense')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('documents.title')}
          subtitle={describeDocuments(trip)}
          onPress={() => navigation.navigate('TripDocuments', { tripId: trip.id })}
        />
        {hasReached(trip, 'loaded') && <SharePapersRow trip={trip} />}
        {trip.providerPhone && (
          <ListRow
            icon="call-outline"
            title={t('common.call', { name: trip.provider.name })}
            onPress={() => callNumber(trip.providerPhone)}
          />
        )}
        <ListRow
          icon="help-buoy-outline"
          title={t('support.aboutTrip')}
          onPress={() => navigation.navigate('SupportChat', { tripId: trip.id, reference: trip.reference })}
        />
      </RowGroup>
      {openSheet === 'delay' && (
        <ReasonSheet
          title={t('driver.reportDelay')}
          suggestions={DELAY_REASONS.map((reason) => t(`delayReason.${reason}`))}
          submitLabel={t('common.send')}
          onSubmit={({ reason }) =>
            recordReport(trip, 'delay', reason).then(() => showSuccess(t('driver.delayRecorded')))
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'expense' && (
        <ExpenseSheet
          onSave={(expense) => recordExpense(trip, expense).then(() => showSuccess(t('expenses.saved')))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
