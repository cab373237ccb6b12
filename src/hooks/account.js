import { useMutation } from '@tanstack/react-query';
import i18next from 'i18next';
import { api, uploadFile } from '../api/client';
import { getDevice } from '../device/currentDevice';
import { useApiMutation, useApiQuery } from '../query/hooks';
import { clearSession, saveSession, saveUser } from '../session/sessionStore';

export function useRequestCode() {
  return useMutation({ mutationFn: (phone) => api.auth.requestCode({ phone, language: i18next.language }) });
}

export function useVerifyCode() {
  return useMutation({
    mutationFn: async (input) =>
      saveSession(await api.auth.verifyCode({ ...input, deviceName: getDevice().deviceName })),
  });
}

/** Signs out on this phone at once. With no network, the server's session lapses unused. */
export function signOut() {
  api.auth.signOut().catch(() => {});
  return clearSession();
}

export function useCreateOrg() {
  return useApiMutation(async ({ docUrls, ...input }, options) => {
    await api.orgs.createOrg({ ...input, docUrls: await Promise.all(docUrls.map(uploadFile)) }, options);
    await saveSession(await api.auth.refreshSession());
  });
}

export function useUpdateUser() {
  return useApiMutation(async (changes, options) =>
    saveUser(await api.users.updateCurrentUser(changes, options)),
  );
}

export function useRequestEmailCode() {
  return useApiMutation((input) => api.users.requestEmailCode(input));
}

export function useConfirmEmail() {
  return useApiMutation(async (input) => saveUser(await api.users.confirmEmail(input)));
}

export function useInvitations() {
  return useApiQuery(['invitations'], () => api.invitations.listInvitations());
}

export function useAcceptInvitation(id) {
  return useApiMutation(async (_, options) => saveUser(await api.invitations.acceptInvitation(id, options)));
}

export function useDeclineInvitation(id) {
  return useApiMutation((_, options) => api.invitations.declineInvitation(id, options));
}
