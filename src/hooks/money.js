import { api, uploadFile } from '../api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';

export function useWallet() {
  return useApiQuery(['money', 'wallet'], () => api.wallet.getWallet());
}

export function useDues() {
  return usePagedQuery(['money', 'dues'], (page) => api.wallet.listDues(page));
}

/** The trip's invoice, or null while the caller has none to see. */
export function useInvoice(tripId) {
  const fetchInvoice = () =>
    api.invoices.getInvoice(tripId).catch((error) => (error.status === 404 ? null : Promise.reject(error)));
  return useApiQuery(['money', 'invoice', tripId], fetchInvoice);
}

async function uploadReceipt(expense) {
  return expense.receiptUrl ? { ...expense, receiptUrl: await uploadFile(expense.receiptUrl) } : expense;
}

export function useSaveInvoice(tripId) {
  return useApiMutation(async ({ expenses, ...charges }) =>
    api.invoices.saveInvoice(tripId, {
      ...charges,
      expenses: await Promise.all(expenses.map(uploadReceipt)),
    }),
  );
}

export function useSubmitInvoice() {
  return useApiMutation((id, options) => api.invoices.submitInvoice(id, options));
}

export function useApproveInvoice(id) {
  return useApiMutation((_, options) => api.invoices.approveInvoice(id, options));
}

/** @param {{ tripId?: string }} filter */
export function usePayments(filter, options) {
  return usePagedQuery(
    ['money', 'payments', filter],
    (page) => api.payments.listPayments({ ...filter, ...page }),
    options,
  );
}

export function usePayment(id) {
  return useApiQuery(['money', 'payment', id], () => api.payments.getPayment(id));
}

/** Pays the invoice if `invoiceId` is given, and the trip's advance otherwise. */
export function useStartPayment({ tripId, invoiceId }) {
  return useApiMutation((input, options) =>
    invoiceId
      ? api.payments.payInvoice(invoiceId, input, options)
      : api.payments.payAdvance(tripId, input, options),
  );
}

export function useSubmitBankReference(id) {
  return useApiMutation((input, options) => api.payments.submitBankReference(id, input, options));
}

export function useCancelPayment(id) {
  return useApiMutation((_, options) => api.payments.cancelPayment(id, options));
}

export function useConfirmPayment(id) {
  return useApiMutation((_, options) => api.payments.confirmPayment(id, options));
}

export function useRejectPayment(id) {
  return useApiMutation((_, options) => api.payments.rejectPayment(id, options));
}

export function usePayoutAccount(options) {
  return useApiQuery(['money', 'payoutAccount'], () => api.payments.getPayoutAccount(), options);
}

export function useRequestPayoutCode() {
  return useApiMutation(() => api.payments.requestPayoutCode());
}

export function useSetPayoutAccount() {
  return useApiMutation((input) => api.payments.setPayoutAccount(input));
}
