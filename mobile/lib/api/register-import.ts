import { ApiError } from '@tanawub/shared/api-errors';
import { IMPORT_MAX_BYTES } from '@tanawub/shared/imports';
import {
  registerFile,
  registerPreview,
  type RegisterDraft,
  type RegisterImportInput,
} from '@tanawub/shared/register-import';
import { nothing, type Api } from './client';
import { uploadRequestConfig, type PickedFile } from './upload';

export async function readRegisterFile(api: Api, file: PickedFile) {
  if ((file.size ?? 0) > IMPORT_MAX_BYTES) throw new ApiError('file_too_large');
  return api.upload(registerFile, '/members/import/read', { file });
}

export const previewRegisterImport = (api: Api, draft: RegisterDraft) =>
  api.post(registerPreview, '/members/import/preview', draft, uploadRequestConfig);

export const applyRegisterImport = (api: Api, input: RegisterImportInput) =>
  api.post(nothing, '/members/import', input, uploadRequestConfig);
