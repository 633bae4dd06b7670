import { chunks } from '@tanawub/shared/collections';
import {
  accountList,
  accountSummary,
  applicantList,
  MAX_BATCH_SIZE,
  memberList,
  reviewCounts,
  type AccountAction,
  type AccountLink,
  type Applicant,
  type ApplicantFilter,
  type LinkInput,
} from '@tanawub/shared/register';
import { nothing, type Api } from './client';

export const getReviewCounts = (api: Api) => api.get(reviewCounts, '/review-counts');

export const getApplicants = async (api: Api, filter: ApplicantFilter) =>
  (await api.get(applicantList, '/users/applicants', filter)).users;

export async function getAllApplicants(api: Api): Promise<Applicant[]> {
  const applicants: Applicant[] = [];
  let page: Applicant[];
  do {
    const offset = applicants.length;
    page = await getApplicants(api, { status: 'pending', offset, limit: MAX_BATCH_SIZE });
    applicants.push(...page);
  } while (page.length === MAX_BATCH_SIZE);
  return applicants;
}

export const getSuggestedMembers = async (api: Api, userId: string) =>
  (await api.get(memberList, `/users/${userId}/suggestions`)).members;

export const getOfficers = async (api: Api) =>
  (await api.get(accountList, '/users/officers')).users;

export const linkAccount = (api: Api, { userId, to }: { userId: string; to: LinkInput }) =>
  api.post(accountSummary, `/users/${userId}/link`, to);

export async function linkAccounts(api: Api, allLinks: AccountLink[]): Promise<void> {
  for (const links of chunks(allLinks, MAX_BATCH_SIZE))
    await api.post(nothing, '/users/link', { links });
}

export const applyAccountAction = (
  api: Api,
  { userId, action }: { userId: string; action: AccountAction },
) => api.post(accountSummary, `/users/${userId}/${action}`);
