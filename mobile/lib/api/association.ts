import { association, type Association, type AssociationInput } from '@tanawub/shared/association';
import type { Api } from './client';
import type { PublishingEndpoints } from './publishing';

export const getAssociation = (api: Api) => api.get(association, '/association');

const saveAssociation = (api: Api, _id: string, input: AssociationInput) =>
  api.put(association, '/association', input);

/** There is one association, so these ignore the id. */
export const associationEndpoints: PublishingEndpoints<Association, AssociationInput> = {
  find: getAssociation,
  create: saveAssociation,
  edit: saveAssociation,
};
