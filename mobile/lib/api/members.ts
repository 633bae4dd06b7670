import { user } from '@tanawub/shared/accounts';
import { applicantList, groupList, memberList, type LinkInput } from '@tanawub/shared/members';
import type { Api } from './client';

export const getGroups = async (api: Api) => (await api.get(groupList, '/groups')).groups;

export const getMembers = async (api: Api) => (await api.get(memberList, '/members')).members;

export const getApplicants = async (api: Api) =>
  (await api.get(applicantList, '/users/pending')).users;

export const linkAccount = (api: Api, { userId, to }: { userId: string; to: LinkInput }) =>
  api.post(user, `/users/${userId}/link`, to);
