import type { FileRow, Layout } from '@tanawub/shared/imports';
import { getLabelKey } from './label-text';

/** What identifies a kind of file from one month to the next. */
export interface TemplateSignature {
  layout: Layout;
  labelKeys: string[];
}

export function getTemplateSignature(fileRows: FileRow[]): TemplateSignature {
  const labels = new Set(fileRows.flatMap((row) => row.label ?? []));
  return {
    layout: fileRows[0]?.layout ?? 'list',
    labelKeys: [...new Set([...labels].map(getLabelKey))],
  };
}

/**
 * Finds the template of the same layout that shares most of its labels with the file. Two wards can
 * use one code for different shifts, so a few shared labels are not enough.
 */
export function findTemplate<Template extends TemplateSignature>(
  templates: Template[],
  { layout, labelKeys }: TemplateSignature,
): Template | undefined {
  const fileKeys = new Set(labelKeys);
  const measureOverlap = ({ labelKeys: keys }: Template) => {
    const totalCount = keys.length + fileKeys.size;
    return totalCount === 0 ? 1 : (2 * keys.filter((key) => fileKeys.has(key)).length) / totalCount;
  };
  return templates
    .filter((template) => template.layout === layout && measureOverlap(template) > 0.5)
    .sort((a, b) => measureOverlap(b) - measureOverlap(a))[0];
}
