import { useTranslation } from 'react-i18next';
import { ExpenseRow } from './ExpenseRow';
import { RowGroup, Section } from './rows';

/**
 * The expenses recorded on the road; nothing when there are none.
 * @param {{ trip: import('../api/generated/client').Trip }} props
 */
export function TripExpenses({ trip }) {
  const { t } = useTranslation();
  if (trip.expenses.length === 0) return null;
  return (
    <Section title={t('expenses.title')}>
      <RowGroup>
        {trip.expenses.map((expense) => (
          <ExpenseRow key={expense.id} expense={expense} />
        ))}
      </RowGroup>
    </Section>
  );
}
