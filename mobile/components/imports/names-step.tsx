import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupBy } from '@tanawub/shared/collections';
import type { StepProps } from '@/hooks/imports';
import { createNameChoices, listNameItems, type NameItem } from '@/lib/imports/names';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { LineList } from '../ui/list';
import { Row } from '../ui/row';
import { createLine } from './lines';
import { MatchedNameRow, NamesakesQuestion, UnknownNameQuestion } from './name-questions';
import { NewMembers } from './new-members';
import { CountText } from './question-card';
import { StepTitle } from './step-bar';

type Props = StepProps & { items: NameItem[] };

const hasSeveralCandidates = ({ kind, candidateIds }: NameItem) =>
  kind === 'namesakes' || (kind === 'person' && candidateIds.length > 1);

function Suggestions({ items, ...step }: Props) {
  const { t } = useTranslation();
  const { addAnswer, choices } = step.session;
  const unanswered = items.filter(({ answer }) => !answer);
  const confirmAll = () =>
    addAnswer(
      createNameChoices(
        unanswered.map((item) => [item, { action: 'assign', memberId: item.suggestedId ?? '' }]),
        choices,
      ),
    );

  return (
    <RowCard stripe={unanswered.length > 0 && 'waiting'} className="mb-2">
      {items.map((item) => (
        <MatchedNameRow key={item.key} {...step} item={item} />
      ))}
      {unanswered.length > 1 && (
        <View className="py-2 pe-3 ps-4">
          <Button
            compact
            icon="checkmark-done"
            label={t('imports.confirmSuggestions', { count: unanswered.length })}
            onPress={confirmAll}
          />
        </View>
      )}
    </RowCard>
  );
}

/** The exact names and the remembered ones, which are `items`. */
function RecognizedNames({ items, ...step }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const openKeys = new Set(step.preview.names.map(({ key }) => key));
  const exactNames = groupBy(
    step.preview.rows.filter(
      (row) => row.memberId && row.outcome !== 'skipped' && !openKeys.has(row.nameKey),
    ),
    (row) => row.nameKey,
  );
  const count = exactNames.size + items.length;
  if (count === 0) return null;

  return (
    <RowCard>
      <Row
        aria-expanded={isExpanded}
        title={t('imports.namesRecognized', { count })}
        titleAccessory={
          items.length > 0 && (
            <CountText text={t('imports.namesRemembered', { total: String(items.length) })} />
          )
        }
        leading={<Icon name="checkmark-circle" tone="primaryText" />}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="control" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && items.map((item) => <MatchedNameRow key={item.key} {...step} item={item} />)}
      {isExpanded &&
        [...exactNames].map(([key, rows]) => (
          <Row
            key={key}
            title={rows[0].memberName}
            titleAccessory={<CountText text={t('roster.shifts', { count: rows.length })} />}
          />
        ))}
    </RowCard>
  );
}

export function NamesStep(step: StepProps) {
  const { t } = useTranslation();
  const items = listNameItems(step.preview, step.session.choices);
  const asked = items.filter(({ remembered }) => !remembered);
  const suggested = asked.filter(({ suggestedId }) => suggestedId);
  const unknown = asked.filter((item) => !item.suggestedId && !hasSeveralCandidates(item));
  const creatable = asked.filter(
    ({ key, kind, isOpen, answer }) => key && isOpen && !answer && kind !== 'namesakes',
  );
  const count = items.filter(({ isOpen }) => isOpen).length;

  const lines = [
    suggested.length > 0
      ? createLine('suggestions', <Suggestions {...step} items={suggested} />)
      : [],
    asked
      .filter(hasSeveralCandidates)
      .map((item) => createLine(`name ${item.key}`, <NamesakesQuestion {...step} item={item} />)),
    unknown.filter(({ kind, answer }) => kind === 'person' && !answer).length > 1
      ? createLine('new members', <NewMembers session={step.session} items={creatable} />)
      : [],
    unknown.map((item) =>
      createLine(`name ${item.key}`, <UnknownNameQuestion {...step} item={item} />),
    ),
  ].flat();

  return (
    <LineList
      header={
        <StepTitle
          title={count > 0 ? t('imports.namesToCheck', { count }) : t('imports.namesReady')}
        />
      }
      items={lines}
      footer={<RecognizedNames {...step} items={items.filter(({ remembered }) => remembered)} />}
    />
  );
}
