import { group, groupList, type MemberInput } from '@tanawub/shared/members';
import {
  memberList,
  memberOverview,
  memberWithAccount,
  type GroupInput,
  type MemberEditInput,
  type MemberFilter,
  type MoveInput,
} from '@tanawub/shared/register';
import { nothing, type Api } from './client';

export const getGroups = async (api: Api) => (await api.get(groupList, '/groups')).groups;

export const createGroup = (api: Api, input: GroupInput) => api.post(group, '/groups', input);

export const updateGroup = (api: Api, id: string, input: GroupInput) =>
  api.put(group, `/groups/${id}`, input);

export const deleteGroup = (api: Api, id: string) => api.delete(nothing, `/groups/${id}`);

export const getGroupMembers = async (api: Api, groupId: string) =>
  (await api.get(memberList, `/groups/${groupId}/members`)).members;

export const searchMembers = async (api: Api, filter: MemberFilter) =>
  (await api.get(memberList, '/members', filter)).members;

export const getMember = (api: Api, id: string) => api.get(memberWithAccount, `/members/${id}`);

export const getMemberOverview = (api: Api, id: string) =>
  api.get(memberOverview, `/members/${id}/overview`);

export const getSimilarMembers = async (api: Api, fullName: string) =>
  (await api.get(memberList, '/members/similar', { fullName })).members;

export const createMember = (api: Api, input: MemberInput) =>
  api.post(memberWithAccount, '/members', input);

export const updateMember = (api: Api, id: string, input: MemberEditInput) =>
  api.put(memberWithAccount, `/members/${id}`, input);

export const moveMembers = (api: Api, input: MoveInput) =>
  api.post(nothing, '/members/move', input);

export const mergeMember = (api: Api, { id, intoId }: { id: string; intoId: string }) =>
  api.post(memberWithAccount, `/members/${id}/merge`, { intoId });

export const deleteMember = (api: Api, id: string) => api.delete(nothing, `/members/${id}`);

export const deleteSpelling = (api: Api, memberId: string, spelling: string) =>
  api.delete(nothing, `/members/${memberId}/spellings`, undefined, { params: { spelling } });
