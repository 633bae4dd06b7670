import {
  documentList,
  groupDocument,
  type DocumentEdit,
  type GroupDocument,
} from '@tanawub/shared/documents';
import type { Api } from './client';
import { createPublishingEndpoints } from './publishing';

export const getDocuments = async (api: Api) =>
  (await api.get(documentList, '/documents')).documents;

export const getAllDocuments = async (api: Api, offset: number) =>
  (await api.get(documentList, '/documents/all', { offset })).documents;

export const documentEndpoints = createPublishingEndpoints<GroupDocument, DocumentEdit>(
  '/documents',
  groupDocument,
);
