import { api } from '../api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';

export function useNotifications() {
  return usePagedQuery(['notifications', 'list'], (page) => api.notifications.listNotifications(page));
}

export function useUnreadCount() {
  return (
    useApiQuery(['notifications', 'unread'], () => api.notifications.countUnread()).data?.unreadCount ?? 0
  );
}

/** Takes a notification's id, or nothing to mark them all. */
export function useMarkRead() {
  return useApiMutation((id) => api.notifications.markRead({ id }));
}
