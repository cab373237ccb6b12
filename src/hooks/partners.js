import { api } from '../api/client';
import { useApiMutation, usePagedQuery } from '../query/hooks';

export function useApiKeys() {
  return usePagedQuery(['partners', 'keys'], () => api.partners.listApiKeys());
}

export function useCreateApiKey() {
  return useApiMutation((input) => api.partners.createApiKey(input));
}

export function useRevokeApiKey() {
  return useApiMutation(api.partners.revokeApiKey);
}

export function useWebhooks() {
  return usePagedQuery(['partners', 'webhooks'], () => api.partners.listWebhooks());
}

export function useCreateWebhook() {
  return useApiMutation((input) => api.partners.createWebhook(input));
}

export function useRemoveWebhook(id) {
  return useApiMutation((_, options) => api.partners.removeWebhook(id, options));
}

export function useSendTestEvent(id) {
  return useApiMutation(() => api.partners.sendTestEvent(id));
}

export function useWebhookDeliveries(id) {
  return usePagedQuery(['partners', 'deliveries', id], (page) =>
    api.partners.listWebhookDeliveries(id, page),
  );
}
