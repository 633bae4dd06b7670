import { association, type Association } from '@tanawub/shared/association';
import type { Api } from './client';

export const getAssociation = (api: Api) => api.get(association, '/association');

export const saveAssociation = (api: Api, input: Association) =>
  api.put(association, '/association', input);
