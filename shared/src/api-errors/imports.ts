export const importErrors = {
  file_missing: [400, 'Attach the file as "file"'],
  file_too_large: [413, 'The file is over 10 MB. Copy the sheet into a new workbook'],
  file_unpacks_too_large: [
    413,
    'The workbook is over 64 MB once unpacked. Copy the sheet into a new workbook',
  ],
  file_too_many_cells: [
    413,
    'The workbook has over 3 million cells. Copy the roster alone into a new workbook',
  ],
  file_too_complex: [
    413,
    'Reading the file takes over 45 seconds or 512 MB of memory. Copy the sheet into a new workbook',
  ],
  file_not_utf8: [
    422,
    'The file is not UTF-8 text. Pick the Excel workbook itself, or save it as CSV UTF-8',
  ],
  file_is_pdf: [422, 'This is a PDF. Ask for the Excel workbook that it was made from'],
  file_is_image: [422, 'This is an image. Ask for the Excel workbook that it shows'],
  file_is_calendar: [422, 'This is a calendar file. Pick an Excel workbook or a CSV file'],
  file_is_document: [
    422,
    'This is a text document or a web page. Copy its table into an Excel workbook',
  ],
  file_protected: [422, 'The workbook has a password. Save a copy without it'],
  file_damaged: [
    422,
    'The file is damaged, or is not a workbook. Open it and save it again as .xlsx',
  ],
  row_too_wide: [
    422,
    'Line {{line}} has more cells than the header. Put quotes around text that holds a separator',
  ],
  file_bad_quote: [422, 'A quotation mark on line {{line}} is not closed. Close or remove it'],
  columns_ambiguous: [
    422,
    'The columns "{{first}}" and "{{second}}" mean the same. Keep one of them',
  ],
  hours_order_ambiguous: [
    422,
    'The two columns of times do not say which is the start. Title them "Start" and "End"',
  ],
  file_no_dates: [422, 'No dates were found. A roster needs a column or a row of dates'],
  file_no_names: [422, 'Dates were found, but no names beside them'],
  import_already_applied: [
    409,
    'This import was already applied with your earlier choices. Preview it again to apply the new ones',
  ],
  cancellations_unconfirmed: [422, 'Confirm the number of shifts to cancel: {{total}}'],
  file_too_long: [413, 'The file has over 10,000 rows or shifts. Split it by month'],
  file_empty: [422, 'The file has no rows to import'],
  import_unresolved: [422, 'Resolve every flagged row before importing'],
  import_outdated: [409, 'The roster has changed since this preview. Preview it again'],
} as const;
