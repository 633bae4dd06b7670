import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportChoices, OpenName } from '@tanawub/shared/imports';
import type { Member } from '@tanawub/shared/members';
import { useRowSummary } from '@/hooks/imports';
import { forRows, type Question } from '@/lib/imports';
import { LinkButton } from '../ui/button';
import { RowCard } from '../ui/card';
import { Chip } from '../ui/chip';
import { Text } from '../ui/text';

const LINES_NAMED = 6;

export interface QuestionProps {
  question: Question;
  groupId: string;
  members: Map<string, Member>;
  names: Map<string, OpenName>;
  onAnswer: (choice: ImportChoices) => void;
  /** Asks about each row of a name by itself. */
  onSplit: (nameKey: string) => void;
}

interface Props extends QuestionProps {
  /** What skipping these rows means, if not simply leaving them out by line. */
  skip?: ImportChoices;
  children?: ReactNode;
}

/** One problem: its first row, the lines that share it, the ways to settle it, and Skip. */
export function QuestionCard({ question: { problem, rows }, onAnswer, skip, children }: Props) {
  const { t } = useTranslation();
  const summaryOf = useRowSummary();
  const count = rows.length;
  const lines =
    rows
      .slice(0, LINES_NAMED)
      .map((row) => row.line)
      .join(t('common.comma')) + (count > LINES_NAMED ? '…' : '');

  return (
    <RowCard testID="import-question" stripe="waiting" className="mb-2">
      <View className="gap-0.5 px-4 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="bold" className="shrink">
            {t('common.quoted', { text: rows[0].memberName })}
          </Text>
          <Chip tint="gold" icon="alert-circle" label={t(`imports.${problem}`)} />
        </View>
        <Text variant="small" tone="muted">
          {summaryOf(rows[0])}
        </Text>
      </View>
      <View className="bg-accent-soft px-4 py-2">
        <Text variant="small" weight="medium" tone="accentText">
          {t('imports.onLines', { count, lines, question: t(`imports.${problem}_ask`) })}
        </Text>
      </View>
      {children}
      <LinkButton
        label={t('imports.skip', { count })}
        onPress={() => onAnswer(skip ?? forRows(rows, { skip: true }))}
      />
    </RowCard>
  );
}
