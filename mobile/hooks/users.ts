// Officers' queries and mutations on other people's accounts.
import { useTranslation } from 'react-i18next';
import type { ApplicantFilter } from '@tanawub/shared/register';
import {
  applyAccountAction,
  getApplicants,
  getOfficers,
  getReviewCounts,
  getSuggestedMembers,
  linkAccount,
  linkAccounts,
} from '@/lib/api/users';
import { usePagedQuery } from './paging';
import { useRuntime } from './runtime';
import { useApiMutation, useLiveQuery } from './server';

/** Returns undefined until the counts are loaded. */
export function useReviewCounts() {
  const { data } = useLiveQuery(['members', 'review-counts'], getReviewCounts);
  return data && { ...data, totalCount: data.applicantCount + data.cardRequestCount };
}

export const useApplicants = (status: ApplicantFilter['status']) =>
  usePagedQuery(['members', 'applicants', status], (api, offset) =>
    getApplicants(api, { status, offset }),
  );

export const useSuggestedMembers = (userId: string) =>
  useLiveQuery(['members', 'suggestions', userId], (api) => getSuggestedMembers(api, userId));

export const useOfficers = () => useLiveQuery(['members', 'officers'], getOfficers);

export function useLinkAccount() {
  const { t } = useTranslation();
  const { account } = useRuntime();
  return useApiMutation(linkAccount, {
    invalidates: ['members', 'roster'],
    // The account can be the officer's own.
    apply: account.refresh,
    success: t('members.linked'),
  });
}

export function useLinkAccounts() {
  const { t } = useTranslation();
  return useApiMutation(linkAccounts, {
    invalidates: ['members', 'roster'],
    success: (_result, links) => t('users.verifiedCount', { count: links.length }),
  });
}

export function useAccountAction() {
  const { t } = useTranslation();
  const { account } = useRuntime();
  return useApiMutation(applyAccountAction, {
    invalidates: ['members', 'roster', 'swaps', 'cards'],
    apply: account.refresh,
    success: (_account, { action }) => t(`users.${action}Done`),
  });
}
