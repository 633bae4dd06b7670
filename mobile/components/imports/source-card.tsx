import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSource, ReadOptions } from '@tanawub/shared/imports';
import { getMonth, plusMonths } from '@tanawub/shared/time';
import { useDateFormatter, useToday } from '@/hooks/time';
import type { PickedFile } from '@/lib/api/upload';
import { joinWithDots } from '@/lib/names';
import { GroupRow } from '../members/group-picker';
import { IconTile } from '../ui/avatar';
import { RowCard } from '../ui/card';
import { FileRow } from '../ui/file-row';
import { Icon, type IconName } from '../ui/icon';
import { ChoiceRow, Row } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

/** What the officer has picked, and the handlers that change it. */
export interface Selection {
  file?: PickedFile;
  groupId?: string;
  onFileChange: (file: PickedFile) => void;
  onGroupChange: (groupId: string) => void;
  onOptionsChange: (options: ReadOptions) => void;
}

interface OptionRowProps {
  icon: IconName;
  title: string;
  value?: string;
  values: string[];
  formatValue: (value: string) => string;
  onChange: (value: string) => void;
}

const OFFERED_MONTH_COUNT = 15;
const OFFERED_PAST_MONTH_COUNT = 2;

function OptionRow({ icon, title, value, values, formatValue, onChange }: OptionRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selected: string) {
    setIsOpen(false);
    if (selected !== value) onChange(selected);
  }

  return (
    <>
      <Row
        title={title}
        leading={<IconTile icon={icon} />}
        trailing={
          <>
            <Text tone={value ? 'muted' : 'accentText'} className="max-w-[50%]">
              {value ? formatValue(value) : t('common.choose')}
            </Text>
            <Icon name="chevron-down" size={16} tone="control" />
          </>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowCard>
            {values.map((each) => (
              <ChoiceRow
                key={each}
                title={formatValue(each)}
                chosen={each === value}
                onPress={() => selectValue(each)}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}

export function SourceCard({ selection, source }: { selection: Selection; source?: ImportSource }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const firstMonth = plusMonths(getMonth(useToday()), -OFFERED_PAST_MONTH_COUNT);
  const sheetCount = source?.sheets.length ?? 0;
  const fileDetail = joinWithDots(
    source && t(`imports.${source.format}`),
    sheetCount > 1 && t('imports.sheetCount', { count: sheetCount }),
  );

  return (
    <RowCard>
      <FileRow name={selection.file?.name} detail={fileDetail} onPick={selection.onFileChange} />
      <GroupRow groupId={selection.groupId} onChange={selection.onGroupChange} />
      {source && sheetCount > 1 && (
        <OptionRow
          icon="layers-outline"
          title={t('imports.sheet')}
          value={source.sheet}
          values={source.sheets}
          formatValue={String}
          onChange={(sheet) => selection.onOptionsChange({ sheet })}
        />
      )}
      {source?.needsMonth && (
        <OptionRow
          icon="calendar-outline"
          title={t('imports.month')}
          value={source.month}
          values={Array.from({ length: OFFERED_MONTH_COUNT }, (_, index) =>
            plusMonths(firstMonth, index),
          )}
          formatValue={(month) => dates.day(month, 'month')}
          onChange={(month) => selection.onOptionsChange({ month })}
        />
      )}
    </RowCard>
  );
}
