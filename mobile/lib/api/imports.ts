import { ApiError } from '@tanawub/shared/api-errors';
import {
  IMPORT_MAX_BYTES,
  importBatch,
  importList,
  importPreview,
  type ImportDraft,
  type ImportInput,
  type ReadOptions,
} from '@tanawub/shared/imports';
import type { Api } from './client';
import { uploadRequestConfig, type PickedFile } from './upload';

export const getImports = async (api: Api) => (await api.get(importList, '/imports')).imports;

export async function previewFile(
  api: Api,
  file: PickedFile,
  groupId: string,
  options: ReadOptions,
) {
  if ((file.size ?? 0) > IMPORT_MAX_BYTES) throw new ApiError('file_too_large');
  // React Native percent-encodes the name of the file part, so `fileName` is a separate field.
  const fields = { ...options, groupId, fileName: file.name };
  return api.upload(importPreview, '/imports/preview', { file, fields });
}

export const previewDraft = (api: Api, draft: ImportDraft) =>
  api.post(importPreview, '/imports/preview', draft, uploadRequestConfig);

export const applyImport = (api: Api, input: ImportInput) =>
  api.post(importBatch, '/imports', input, uploadRequestConfig);
