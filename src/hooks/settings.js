import { useMutation } from '@tanstack/react-query';
import { api, shareDownload, uploadFile } from '../api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';
import { saveUser } from '../session/sessionStore';

export function useUpdateOrg() {
  return useApiMutation(async ({ docUrls, ...input }, options) => {
    await api.orgs.updateOrg({ ...input, docUrls: await Promise.all(docUrls.map(uploadFile)) }, options);
    await saveUser(await api.users.getCurrentUser());
  });
}

export function useTeam() {
  return useApiQuery(['fleet', 'team'], () => api.orgs.getTeam());
}

export function useInviteStaff() {
  return useApiMutation(api.invitations.inviteStaff);
}

export function useCancelInvitation() {
  return useApiMutation(api.orgs.cancelInvitation);
}

export function useSetMemberRoles(id) {
  return useApiMutation((input, options) => api.orgs.setMemberRoles(id, input, options));
}

export function useRemoveMember(id) {
  return useApiMutation((_, options) => api.orgs.removeMember(id, options));
}

export function useRequestPhoneCode() {
  return useApiMutation((input) => api.users.requestPhoneCode(input));
}

export function useChangePhone() {
  return useApiMutation(async (input) => saveUser(await api.users.changePhone(input)));
}

export function useSessions() {
  return usePagedQuery(['sessions'], (page) => api.users.listSessions(page));
}

export function useEndSession() {
  return useApiMutation(api.users.endSession);
}

export function useExportData() {
  const file = { fileName: 'haulyard-data.json', mimeType: 'application/json' };
  return useMutation({ mutationFn: () => shareDownload(api.users.exportData, file) });
}

export function useDeletionPreview() {
  return useApiQuery(['trips', 'deletion'], () => api.users.previewDeletion());
}

export function useRequestDeletion() {
  return useApiMutation(async (input, options) => saveUser(await api.users.requestDeletion(input, options)));
}

export function useRestoreAccount() {
  return useApiMutation(async (_, options) => saveUser(await api.users.restoreAccount(options)));
}
