import {
  documentList,
  groupDocument,
  type DocumentInput,
  type GroupDocument,
} from '@tanawub/shared/documents';
import type { Api } from './client';
import { publishingAt } from './publishing';

export const getDocuments = async (api: Api) =>
  (await api.get(documentList, '/documents')).documents;

export const getAllDocuments = async (api: Api, offset: number) =>
  (await api.get(documentList, '/documents/all', { offset })).documents;

export const documentWrites = publishingAt<GroupDocument, DocumentInput>(
  '/documents',
  groupDocument,
);
