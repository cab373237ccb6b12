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
