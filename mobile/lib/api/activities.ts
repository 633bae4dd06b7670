import {
  activity,
  activityList,
  registrationList,
  type Activity,
  type ActivityEdit,
} from '@tanawub/shared/activities';
import type { Api } from './client';
import { createPublishingEndpoints } from './publishing';

export const getActivities = async (api: Api) =>
  (await api.get(activityList, '/activities')).activities;

export const getAllActivities = async (api: Api, offset: number) =>
  (await api.get(activityList, '/activities/all', { offset })).activities;

export const setRegistered = (api: Api, { id, registered }: Pick<Activity, 'id' | 'registered'>) =>
  api[registered ? 'post' : 'delete'](activity, `/activities/${id}/register`);

export const getRegistrations = async (api: Api, id: string) =>
  (await api.get(registrationList, `/activities/${id}/registrations`)).registrations;

export const exportRegistrations = (api: Api, id: string) =>
  api.getBytes(`/activities/${id}/registrations/export`);

export const activityEndpoints = createPublishingEndpoints<Activity, ActivityEdit>(
  '/activities',
  activity,
);
