import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportPreview, Layout } from '@tanawub/shared/imports';
import type { Tone } from '@/constants/palette';
import { isolateLatin, useImportFormatter } from '@/hooks/import-text';
import { buildSample, dimensions, GRID_AXES, type SampleCell } from '@/lib/imports/sample';
import { Card, Divider } from '../ui/card';
import { Text } from '../ui/text';

const STYLES = {
  date: { background: 'bg-accent-soft', border: 'border-accent', tone: 'accentText' },
  label: { background: 'bg-primary', border: 'border-primary', tone: 'onPrimary' },
  name: { background: 'bg-fill', border: 'border-control', tone: 'text' },
} satisfies Record<string, { background: string; border: string; tone: Tone }>;

function Cell({ text, dimension, isNarrow }: SampleCell & { isNarrow: boolean }) {
  const { formatDate } = useImportFormatter();
  const style = STYLES[(text && dimension) || 'name'];
  return (
    <View
      className={clsx(
        'justify-center p-1',
        isNarrow ? 'flex-[2]' : 'flex-[3]',
        dimension ? style.background : 'bg-surface',
      )}
    >
      <Text variant="tab" tone={style.tone}>
        {dimension === 'date' ? formatDate(text) : isolateLatin(text)}
      </Text>
    </View>
  );
}

/** The file's first cells, coloured by what they were read as. */
export function SampleTable({ preview, layout }: { preview: ImportPreview; layout: Layout }) {
  const { t } = useTranslation();
  const { formatPeriod } = useImportFormatter();
  const labelTexts = new Map(preview.labels.map(({ key, text }) => [key, text]));
  const entries = preview.rows.map((row) => ({
    date: row.date,
    label: labelTexts.get(row.labelKey ?? '') || row.location,
    name: row.memberName,
  }));
  const hasDatesDown = layout === 'list' || GRID_AXES[layout].down === 'date';
  const hasCodes = layout !== 'list' && GRID_AXES[layout].cell === 'label';

  return (
    <Card>
      <View className="gap-0.5 p-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-2">
          <Text weight="bold" className="shrink">
            {t(`imports.${layout}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {preview.period && formatPeriod(preview.period)}
          </Text>
        </View>
        {buildSample(entries, layout).map((cells, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-0.5">
            {cells.map((cell, index) => (
              <Cell key={index} {...cell} isNarrow={hasDatesDown && index === 0} />
            ))}
          </View>
        ))}
      </View>
      <Divider />
      <View className="flex-row flex-wrap justify-center gap-x-4 px-3 py-2.5">
        {dimensions.map((dimension) => (
          <View key={dimension} className="flex-row items-center gap-1.5">
            <View
              className={clsx(
                'h-3 w-3 rounded-[3px] border',
                STYLES[dimension].background,
                STYLES[dimension].border,
              )}
            />
            <Text variant="caption" tone="muted">
              {t(`imports.${dimension === 'label' && hasCodes ? 'code' : dimension}Count`, {
                count: new Set(entries.map((entry) => entry[dimension])).size,
              })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
