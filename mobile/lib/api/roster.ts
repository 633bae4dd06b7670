import type { GroupMonth } from '@tanawub/shared/month-totals';
import {
  note,
  noteList,
  ownShifts,
  roster,
  shift,
  type NewShiftInput,
  type NoteInput,
  type Roster,
  type RosterFilter,
  type Shift,
  type ShiftEditInput,
} from '@tanawub/shared/roster';
import { candidateList, type CandidateFilter } from '@tanawub/shared/shift-candidates';
import { nothing, type Api, type Tagged } from './client';

export const getRoster = (api: Api, filter: RosterFilter, previous?: Tagged<Roster>) =>
  api.getTagged(roster, '/shifts', previous, filter);

export const getOwnShifts = (api: Api) => api.get(ownShifts, '/shifts/mine');

export const addShift = (api: Api, input: NewShiftInput) => api.post(shift, '/shifts', input);

export const editShift = (api: Api, id: string, input: ShiftEditInput) =>
  api.patch(shift, `/shifts/${id}`, input);

export const cancelShift = (api: Api, { id, version }: Shift) =>
  api.delete(nothing, `/shifts/${id}?version=${version}`);

export const getCandidates = async (api: Api, filter: Partial<CandidateFilter>) =>
  (await api.get(candidateList, '/shifts/candidates', filter)).candidates;

export const exportMonth = (api: Api, { groupId, month }: GroupMonth) =>
  api.getBytes(`/shifts/export?groupId=${groupId}&month=${month}`);

export const getNotes = async (api: Api) => (await api.get(noteList, '/notes')).notes;

export const saveNote = (api: Api, shiftId: string, input: NoteInput) =>
  api.put(note, `/shifts/${shiftId}/note`, input);
