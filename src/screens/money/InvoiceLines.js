import { useTranslation } from 'react-i18next';
import { ExpenseRow } from '../../components/ExpenseRow';
import { RowGroup, ValueRow } from '../../components/rows';
import { formatMoney } from '../../lib/money';

/** @param {{ trip: import('../../api/generated/client').Trip, invoice: import('../../api/generated/client').Invoice }} props */
export function InvoiceLines({ trip, invoice }) {
  const { t } = useTranslation();
  const describeChange = (billed, booked) =>
    billed !== booked && { note: t('invoice.bookedAt', { amount: booked }), noteColor: 'warning' };
  return (
    <RowGroup>
      <ValueRow
        label={t('invoice.freight')}
        value={formatMoney(invoice.freight)}
        {...describeChange(invoice.freight, trip.agreedPrice)}
      />
      {invoice.haltingDays > 0 && (
        <ValueRow
          label={t('invoice.halting', { count: invoice.haltingDays, rate: invoice.haltingRate })}
          value={formatMoney(invoice.haltingDays * invoice.haltingRate)}
          {...describeChange(invoice.haltingRate, trip.account.haltingRate)}
        />
      )}
      {['loadingFee', 'unloadingFee']
        .filter((name) => invoice[name] > 0)
        .map((name) => (
          <ValueRow key={name} label={t(`invoice.${name}`)} value={formatMoney(invoice[name])} />
        ))}
      {invoice.expenses.map((expense, index) => (
        <ExpenseRow key={index} expense={expense} />
      ))}
      <ValueRow label={t('invoice.total')} value={formatMoney(invoice.total)} isTotal />
      {invoice.gstTreatment !== 'none' && (
        <ValueRow
          label={t(invoice.isInterState ? 'invoice.igst' : 'invoice.cgstAndSgst', {
            percent: invoice.gstPercent,
          })}
          note={t(`gstNote.${invoice.gstTreatment}`)}
          value={formatMoney(invoice.gstAmount)}
        />
      )}
      {invoice.tdsAmount > 0 && (
        <ValueRow
          label={t('invoice.tds', { percent: invoice.tdsPercent })}
          value={formatMoney(-invoice.tdsAmount)}
        />
      )}
      {invoice.number && <ValueRow label={t('invoice.number')} value={invoice.number} />}
    </RowGroup>
  );
}
