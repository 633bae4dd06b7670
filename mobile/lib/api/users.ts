import {
  accountList,
  accountSummary,
  applicantList,
  reviewCounts,
  suggestionList,
  type AccountAction,
  type AccountLink,
  type ApplicantFilter,
  type LinkInput,
} from '@tanawub/shared/register';
import { nothing, type Api } from './client';

export const getReviewCounts = (api: Api) => api.get(reviewCounts, '/review-counts');

export const getApplicants = async (api: Api, filter: ApplicantFilter) =>
  (await api.get(applicantList, '/users/applicants', filter)).users;

export const getSuggestedMembers = async (api: Api, userId: string) =>
  (await api.get(suggestionList, `/users/${userId}/suggestions`)).members;

export const getOfficers = async (api: Api) =>
  (await api.get(accountList, '/users/officers')).users;

export const linkAccount = (api: Api, { userId, to }: { userId: string; to: LinkInput }) =>
  api.post(accountSummary, `/users/${userId}/link`, to);

export const linkAccounts = (api: Api, links: AccountLink[]) =>
  api.post(nothing, '/users/link', { links });

export const applyAccountAction = (
  api: Api,
  { userId, action }: { userId: string; action: AccountAction },
) => api.post(accountSummary, `/users/${userId}/${action}`);
