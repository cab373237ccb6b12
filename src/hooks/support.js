import { api, uploadFile } from '../api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';

export function useSupport() {
  return useApiQuery(['support', 'summary'], () => api.support.getSupport());
}

export function useConversations() {
  return usePagedQuery(['support', 'inbox'], (page) => api.support.listConversations(page), {
    meta: { isPersisted: false },
  });
}

export function useConversation(userId) {
  return useApiQuery(['support', 'conversation', userId], () => api.support.getConversation(userId), {
    meta: { isPersisted: false },
  });
}

// In the hooks below, an admin passes the `userId` of the conversation, and a user passes none.

export function useSupportMessages(userId) {
  return usePagedQuery(
    ['support', 'messages', userId],
    (page) =>
      userId ? api.support.listConversationMessages(userId, page) : api.support.listSupportMessages(page),
    { meta: { isPersisted: !userId } },
  );
}

export function useSendSupportMessage(userId) {
  return useApiMutation(async ({ photoUri, ...fields }, options) => {
    const message = { ...fields, photoUrl: photoUri && (await uploadFile(photoUri)) };
    return userId
      ? api.support.sendReply(userId, message, options)
      : api.support.sendSupportMessage(message, options);
  });
}

export function useMarkSupportRead(userId) {
  return useApiMutation(() =>
    userId ? api.support.markConversationRead(userId) : api.support.markSupportRead(),
  );
}
