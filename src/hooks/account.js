import { useApiMutation, useApiQuery } from './requests';
import { useRuntime } from './runtime';

const ACCOUNT_KEY = ['account'];

function useAccountMutation(path) {
  return useApiMutation({
    request: (apiClient, body) => apiClient.post(path, body),
    invalidates: [ACCOUNT_KEY],
  });
}

/** Reads the signed-in user's address, and the businesses that would be deleted with the account. */
export function useAccount() {
  return useApiQuery({ queryKey: ACCOUNT_KEY, path: '/auth/account' });
}

export const useVerifyEmail = () => useAccountMutation('/auth/verify-email');

export const useResendVerification = () => useAccountMutation('/auth/send-verification');

export const useChangeEmail = () => useAccountMutation('/auth/change-email');

export const useClaimEmail = () => useAccountMutation('/auth/claim-email');

/** Returns functions that open the server's public pages in the browser, in the app's language. */
export function usePublicPages() {
  const { adapters, apiClient, getLanguage } = useRuntime();
  const openPage = (url) =>
    adapters.sharing.openUrl(apiClient.getUri({ url, params: { lang: getLanguage() } }));

  return {
    openPrivacyPage: () => openPage('/privacy'),
    openDeletionPage: () => openPage('/account-deletion'),
  };
}
