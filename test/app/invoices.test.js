import { listStatementPeriods, listUnbilledExpenses } from '../../src/lib/invoices';

test.each([
  ['2027-03-31', '2026-04-01'],
  ['2027-04-01', '2027-04-01'],
])('on %s the financial year began on %s', (today, expected) => {
  expect(listStatementPeriods(today).thisYear.from).toBe(expected);
});

test('last month ends on its last day', () => {
  expect(listStatementPeriods('2028-03-31').lastMonth).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('an expense that syncs late is offered, and a billed one is not', () => {
  const expenses = ['billed', 'late'].map((id) => ({
    id,
    authorUserId: 'driver',
    kind: 'Toll',
    amount: 100,
    receiptUrl: null,
  }));
  expect(listUnbilledExpenses({ expenses }, [{ tripExpenseId: 'billed' }])).toEqual([
    { tripExpenseId: 'late', kind: 'Toll', amount: 100, receiptUrl: null },
  ]);
});
