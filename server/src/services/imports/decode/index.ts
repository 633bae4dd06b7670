import { ApiError, type ApiErrorCode } from '@tanawub/shared/api-errors';
import { decodeCsv } from './csv';
import type { Spreadsheet } from './sheet';
import { decodeWorkbook } from './workbook';

// Each signature is matched against the file's first bytes, read as Latin-1.
const SIGNATURE_LENGTH = 100;
const WORKBOOK_SIGNATURE = /^(PK\x03\x04|\xd0\xcf\x11\xe0)/;
const OTHER_SIGNATURES: [RegExp, ApiErrorCode][] = [
  [/^\s*%PDF-/, 'file_is_pdf'],
  [/^(\xff\xd8\xff|\x89PNG|GIF8[79]a|II\*\0|MM\0\*|RIFF.{4}WEBP|\0.{3}ftyp)/s, 'file_is_image'],
  [/^(\xef\xbb\xbf)?\s*BEGIN:VCALENDAR/i, 'file_is_calendar'],
  [/^(\xef\xbb\xbf)?\s*({\\rtf|<(!doctype|html|table|\?xml))/i, 'file_is_document'],
  [/^PK.*opendocument\.text/s, 'file_is_document'],
];

/** Decodes a CSV, .xlsx, .xls or .ods file. It can block for seconds, so it runs in the worker. */
export function decodeSpreadsheet(content: Uint8Array): Spreadsheet {
  const bytes = Buffer.from(content.buffer, content.byteOffset, content.byteLength);
  const signature = bytes.toString('latin1', 0, SIGNATURE_LENGTH);
  for (const [pattern, code] of OTHER_SIGNATURES)
    if (pattern.test(signature)) throw new ApiError(code);

  const isWorkbook = WORKBOOK_SIGNATURE.test(signature);
  if (isWorkbook && bytes.includes('word/document.xml')) throw new ApiError('file_is_document');
  const allSheets = isWorkbook ? decodeWorkbook(bytes) : [decodeCsv(bytes)];
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new ApiError('file_empty');
  return { format: isWorkbook ? 'workbook' : 'csv', sheets };
}
