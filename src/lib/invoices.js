import { toIndiaTime } from './dates';

/** @typedef {import('../api/generated/client').Trip} Trip */

/** @param {import('../api/generated/client').InvoiceInput} charges */
export function computeInvoiceTotal({
  freight,
  haltingDays,
  haltingRate,
  loadingFee,
  unloadingFee,
  expenses,
}) {
  const expenseTotal = expenses.reduce((sum, expense) => sum + expense.amount, 0);
  return freight + haltingDays * haltingRate + loadingFee + unloadingFee + expenseTotal;
}

/**
 * The expenses recorded on the trip that none of `billedExpenses` bills, as invoice lines.
 * @param {Trip} trip
 * @param {import('../api/generated/client').Expense[]} billedExpenses
 */
export function listUnbilledExpenses(trip, billedExpenses) {
  // An expense that this phone has not sent yet has no author, and no id that the server knows.
  return trip.expenses
    .filter(({ authorUserId }) => authorUserId)
    .filter(({ id }) => !billedExpenses.some((expense) => expense.tripExpenseId === id))
    .map(({ id, kind, amount, receiptUrl }) => ({ tripExpenseId: id, kind, amount, receiptUrl }));
}

/**
 * What the viewer can pay on a trip now: a refund for the provider, and the balance or advance for the shipper.
 * @param {Trip} trip
 * @param {import('../api/generated/client').Invoice | null} [invoice]
 */
export function computePayableAmount({ viewer, status, account }, invoice) {
  if (viewer.isProvider) return Math.max(0, -account.dueAmount - account.pendingRefundAmount);
  if (status === 'cancelled' || status === 'closed') return 0;
  const owedAmount = invoice?.number ? invoice.netAmount : account.advanceAmount;
  return Math.max(0, owedAmount - account.paidAmount - account.pendingAmount);
}

/** The usual periods for a statement on the `YYYY-MM-DD` date `today`. A financial year starts on 1 April. */
export function listStatementPeriods(today) {
  const monthStart = toIndiaTime(today).startOf('month');
  const yearStart = monthStart.subtract((monthStart.month() + 9) % 12, 'month');
  const formatDate = (day) => day.format('YYYY-MM-DD');
  const buildPrevious = (start, unit) => ({
    from: formatDate(start.subtract(1, unit)),
    to: formatDate(start.subtract(1, 'day')),
  });
  return {
    thisMonth: { from: formatDate(monthStart), to: today },
    lastMonth: buildPrevious(monthStart, 'month'),
    thisYear: { from: formatDate(yearStart), to: today },
    lastYear: buildPrevious(yearStart, 'year'),
  };
}
