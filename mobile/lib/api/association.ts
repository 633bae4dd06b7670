import { association, type AssociationInput } from '@tanawub/shared/association';
import type { Api } from './client';

export const getAssociation = (api: Api) => api.get(association, '/association');

export const saveAssociation = (api: Api, input: AssociationInput) =>
  api.put(association, '/association', input);
