import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId, groupBy } from '@tanawub/shared/collections';
import type { ImportPreview, RowProblem } from '@tanawub/shared/imports';
import type { ImportRun } from '@/hooks/imports';
import { questionsOf } from '@/lib/imports';
import { LineList, linesOf } from '../ui/list';
import { Hint } from '../ui/notice';
import { Section } from '../ui/section';
import { NameQuestion } from './name-question';
import { Newcomers } from './newcomers';
import { OtherGroupMatches } from './other-group-matches';
import { QuestionCard, type QuestionProps } from './question-card';
import { FateChoice, MissingRow, SettledRow } from './result-rows';
import { TieQuestion, UndoQuestion } from './shift-questions';
import { CorrectionQuestion, DateOrderQuestion, HoursQuestion } from './value-questions';

const cards: Record<RowProblem, ComponentType<QuestionProps>> = {
  date_order: DateOrderQuestion,
  bad_date: (props) => <CorrectionQuestion {...props} columns={['date']} />,
  bad_time: (props) => <CorrectionQuestion {...props} columns={['start', 'end']} />,
  bad_location: (props) => <CorrectionQuestion {...props} columns={['location']} />,
  doubtful_hours: HoursQuestion,
  ambiguous_name: NameQuestion,
  unknown_name: NameQuestion,
  repeated_row: QuestionCard,
  ambiguous_shift: TieQuestion,
  undoes_change: UndoQuestion,
};

const SETTLED_PARTS = ['doubleBooked', 'changed', 'added', 'unchanged', 'skipped'] as const;

function arrange(preview: ImportPreview, apart: string[]) {
  const questions = questionsOf(preview.rows, apart);
  const unknown = new Set(
    questions
      .filter(({ problem }) => problem === 'unknown_name')
      .map(({ rows }) => rows[0].nameKey),
  );
  return {
    questions,
    newcomers: preview.names.filter(({ key }) => key && unknown.has(key)),
    members: byId(preview.members),
    names: new Map(preview.names.map((name) => [name.key, name])),
    settled: groupBy(
      preview.rows.map((row) => ({ id: `line ${row.line}`, row })),
      ({ row }) => (row.doubleBooked ? 'doubleBooked' : row.outcome),
    ),
  };
}

interface Props {
  preview: ImportPreview;
  groupId: string;
  run: ImportRun;
  header: ReactElement;
}

/** A file's preview: its problems first, then what importing it would do. */
export function PreviewList({ preview, groupId, run, header }: Props) {
  const { t } = useTranslation();
  const [apart, setApart] = useState<string[]>([]);
  const { questions, newcomers, members, names, settled } = useMemo(
    () => arrange(preview, apart),
    [preview, apart],
  );
  const onSplit = (nameKey: string) => setApart([...apart, nameKey]);
  const { missing } = preview;

  const lines = [
    ...linesOf({
      id: 'questions',
      kind: 'question',
      items: questions,
      apart: true,
      heading: () => (
        <Section
          title={t('imports.toResolve')}
          aside={t('imports.rows', { count: run.unresolved })}
        >
          <OtherGroupMatches names={newcomers} members={members} onAnswer={run.answer} />
          {newcomers.length > 1 && newcomers.some(({ kind }) => kind === 'person') && (
            <Newcomers names={newcomers} onAnswer={run.answer} />
          )}
        </Section>
      ),
      draw(question) {
        const Card = cards[question.problem];
        return (
          <Card
            key={question.id}
            {...{ question, groupId, members, names, onSplit }}
            onAnswer={run.answer}
          />
        );
      },
    }),
    ...linesOf({
      id: 'missing',
      kind: 'missing',
      items: missing,
      heading: () => (
        <Section title={t('imports.missing')} aside={t('roster.shifts', { count: missing.length })}>
          <Hint text={t('imports.missingText')} className="pb-2" />
          {missing.length > 1 && <FateChoice shifts={missing} run={run} className="mb-2" />}
        </Section>
      ),
      draw: (shift) => <MissingRow {...{ shift, members, run }} />,
    }),
    ...SETTLED_PARTS.flatMap((part) => {
      const items = settled.get(part) ?? [];
      return linesOf({
        id: part,
        kind: 'row',
        items,
        heading: () => (
          <Section
            title={t(`imports.${part}`)}
            aside={t('imports.rows', { count: items.length })}
          />
        ),
        draw: ({ row }) => <SettledRow row={row} members={members} />,
      });
    }),
  ];

  return <LineList items={lines} header={header} />;
}
