import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseRow } from '../../components/ExpenseRow';
import { ExpenseSheet } from '../../components/ExpenseSheet';
import { Notice } from '../../components/Notice';
import { Field } from '../../components/form/Input';
import { useField } from '../../components/form/useField';
import { RowGroup, Section } from '../../components/rows';
import { listUnbilledExpenses } from '../../lib/invoices';

/** The invoice's expense lines, and an offer of each expense recorded on the trip that is not among them. */
export function ExpensesField({ form, trip }) {
  const { t } = useTranslation();
  const { value: expenses, onChange, error } = useField({ form, name: 'expenses', isOptional: true });
  const [editedIndex, setEditedIndex] = useState(null);
  const edited = expenses[editedIndex];
  const unbilled = listUnbilledExpenses(trip, expenses);

  function replaceEdited(...replacements) {
    onChange([...expenses.slice(0, editedIndex), ...replacements, ...expenses.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }

  return (
    <Section
      title={t('expenses.title')}
      action={{ label: t('expenses.add'), onPress: () => setEditedIndex(expenses.length) }}
    >
      <Field error={error} hint={expenses.length + unbilled.length === 0 && t('expenses.emptyHint')}>
        {expenses.length > 0 && (
          <RowGroup>
            {expenses.map((expense, index) => (
              <ExpenseRow key={index} expense={expense} onPress={() => setEditedIndex(index)} />
            ))}
          </RowGroup>
        )}
      </Field>
      {unbilled.map((expense) => (
        <Notice
          key={expense.tripExpenseId}
          icon="receipt-outline"
          message={t('invoice.unbilledExpense', { kind: expense.kind, amount: expense.amount })}
          action={{ label: t('common.add'), onPress: () => onChange([...expenses, expense]) }}
        />
      ))}
      {editedIndex !== null && (
        <ExpenseSheet
          expense={edited}
          onSave={replaceEdited}
          onRemove={edited && (() => replaceEdited())}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
