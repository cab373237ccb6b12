import { useMutation } from '@tanstack/react-query';
import { api, shareDownload, uploadFile } from '../api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';

export function useWallet() {
  return useApiQuery(['money', 'wallet'], () => api.wallet.getWallet());
}

export function useWalletInsights() {
  return useApiQuery(['money', 'insights'], () => api.wallet.getWalletInsights());
}

/** @param {{ counterpartyId?: string, limit?: number }} filter */
export function useDues(filter) {
  return usePagedQuery(['money', 'dues', filter], (page) => api.wallet.listDues({ ...filter, ...page }));
}

export function useSendReminder(tripId) {
  return useApiMutation((_, options) => api.wallet.sendDueReminder(tripId, options));
}

export function useShareStatement() {
  return useMutation({
    mutationFn: ({ from, to }) =>
      shareDownload((options) => api.wallet.downloadStatement({ from, to }, options), {
        fileName: `statement-${from}-${to}.csv`,
        mimeType: 'text/csv',
      }),
  });
}

/** Shares one of the trip's PDFs: `booking-confirmation`, `lorry-receipt`, `pod` or `invoice`. */
export function useSharePaper(trip) {
  const downloadPaper = (paper) => (options) =>
    paper === 'invoice'
      ? api.invoices.downloadInvoice(trip.id, options)
      : api.papers.downloadPaper(trip.id, paper, options);
  return useMutation({
    mutationFn: (paper) =>
      shareDownload(downloadPaper(paper), {
        fileName: `${paper}-${trip.reference}.pdf`,
        mimeType: 'application/pdf',
      }),
  });
}

export function useBillingProfile() {
  return useApiQuery(['money', 'billingProfile'], () => api.billing.getBillingProfile());
}

export function useSetBillingProfile() {
  return useApiMutation((input) => api.billing.setBillingProfile(input));
}

export function useHaltingSuggestion(tripId, options) {
  return useApiQuery(['money', 'halting', tripId], () => api.invoices.getHaltingSuggestion(tripId), options);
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
  return useApiMutation((input, options) => api.invoices.approveInvoice(id, input, options));
}

export function useDisputeInvoice(id) {
  return useApiMutation(async ({ reason, evidenceUrls }, options) =>
    api.invoices.disputeInvoice(
      id,
      { reason, evidenceUrls: await Promise.all(evidenceUrls.map(uploadFile)) },
      options,
    ),
  );
}

/** @param {{ tripId?: string, isOpen?: boolean }} filter */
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

/** @param {{ kind: import('../api/generated/client').PaymentKind, tripId: string, invoiceId?: string }} target */
export function useStartPayment({ kind, tripId, invoiceId }) {
  return useApiMutation((input, options) => {
    if (kind === 'balance') return api.payments.payInvoice(invoiceId, input, options);
    if (kind === 'refund') return api.payments.payRefund(tripId, input, options);
    return api.payments.payAdvance(tripId, input, options);
  });
}

export function usePayInvoices() {
  return useApiMutation((input, options) => api.payments.payInvoices(input, options));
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
