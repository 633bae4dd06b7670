// Officers' queries and mutations on other people's accounts.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { ApplicantFilter } from '@tanawub/shared/register';
import {
  applyAccountAction,
  getAllApplicants,
  getApplicants,
  getOfficers,
  getReviewCounts,
  getSuggestedMembers,
  linkAccount,
  linkAccounts,
} from '@/lib/api/users';
import { getCacheScope } from '@/lib/stores/session';
import { usePagedQuery } from './paging';
import { useRuntime, useUser } from './runtime';
import { useApiMutation, useLiveQuery } from './server';

/** Returns undefined until the counts are loaded. */
export function useReviewCounts() {
  const { data } = useLiveQuery(['members', 'review-counts'], getReviewCounts);
  return data && { ...data, totalCount: data.applicantCount + data.cardRequestCount };
}

export const useApplicants = (status: ApplicantFilter['status']) =>
  usePagedQuery(['members', 'applicants', status], (api, offset) =>
    getApplicants(api, { status, offset, limit: PAGE_SIZE }),
  );

/** Every pending applicant. It is idle until its first `refetch`, and stays current afterwards. */
export function useAllApplicants() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['members', 'all-applicants', getCacheScope(useUser())],
    queryFn: () => getAllApplicants(api),
    enabled: ({ state }) => state.data !== undefined,
    gcTime: 0,
  });
}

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
