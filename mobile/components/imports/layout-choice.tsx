import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportSource, Layout } from '@tanawub/shared/imports';
import { GRID_AXES, type Dimension } from '@/lib/imports/sample';
import { Text } from '../ui/text';
import { OptionTile } from './option-tile';

const COLORS = { date: 'bg-accent', label: 'bg-primary', name: 'bg-control' };

function listGlyphCells(layout: Layout): (Dimension | undefined)[][] {
  if (layout === 'list') return Array.from({ length: 3 }, () => ['date', 'label', 'name']);
  const { down, across, cell } = GRID_AXES[layout];
  const bodyRow = [down, cell, cell, cell];
  return [[undefined, across, across, across], bodyRow, bodyRow];
}

function LayoutGlyph({ layout }: { layout: Layout }) {
  return (
    <View className="gap-0.5 pb-1.5 pt-1">
      {listGlyphCells(layout).map((cells, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-0.5">
          {cells.map((dimension, index) => (
            <View
              key={index}
              className={clsx('h-[5px] w-3', dimension ? COLORS[dimension] : 'bg-transparent')}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface Props {
  source: ImportSource;
  onChange: (layout: Layout) => void;
}

export function LayoutChoice({ source, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('imports.layout')} className="flex-row flex-wrap gap-2">
      {source.layouts.map((layout) => (
        <OptionTile
          key={layout}
          isSelected={layout === source.layout}
          onPress={() => onChange(layout)}
          className="basis-1/4"
        >
          <LayoutGlyph layout={layout} />
          <Text variant="small" weight="medium" align="center" maxFontSizeMultiplier={1.3}>
            {t(`imports.${layout}`)}
          </Text>
        </OptionTile>
      ))}
    </View>
  );
}
