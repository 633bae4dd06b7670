import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NameChoice, PreviewRow } from '@tanawub/shared/imports';
import { useImportFormatter } from '@/hooks/import-text';
import { createRowChoices } from '@/lib/imports/choices';
import { MemberPicker } from '../members/member-picker';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Icon } from '../ui/icon';
import { ChoiceRow, Row } from '../ui/row';
import { Text } from '../ui/text';
import {
  CandidateRow,
  CREATE_MEMBER,
  NameSheet,
  useNameAnswer,
  type NameProps,
} from './name-options';
import { CountText, QuestionCard } from './question-card';
import { ResultRow } from './result-row';

/** A name with its suggested or remembered member. A tap offers the other answers. */
export function MatchedNameRow(props: NameProps) {
  const { t } = useTranslation();
  const { quoteText } = useImportFormatter();
  const { describeChoice, answerName } = useNameAnswer(props);
  const [isChanging, setIsChanging] = useState(false);
  const { name, rows, answer, suggestedId = '' } = props.item;
  const choice: NameChoice = answer ?? { action: 'assign', memberId: suggestedId };

  return (
    <View className="flex-row items-center pe-3">
      <Row
        title={quoteText(name)}
        titleAccessory={<CountText text={t('roster.shifts', { count: rows.length })} />}
        detail={
          <Text variant="small">
            {t('imports.becomes', { text: describeChoice(choice) })}{' '}
            <Icon name="chevron-down" size={13} tone="control" />
          </Text>
        }
        onPress={() => setIsChanging(true)}
        className="flex-1"
      />
      {answer ? (
        <Icon name="checkmark-circle" size={24} tone="primaryText" />
      ) : (
        <Button
          compact
          kind="soft"
          label={t('imports.confirm')}
          onPress={() => answerName(choice)}
        />
      )}
      {isChanging && <NameSheet {...props} onClose={() => setIsChanging(false)} />}
    </View>
  );
}

/** A name that fits several members. It can be answered for all its rows, or row by row. */
export function NamesakesQuestion(props: NameProps) {
  const { t } = useTranslation();
  const { quoteText, formatSlot } = useImportFormatter();
  const { candidates, describeChoice, answerName } = useNameAnswer(props);
  const { session, item } = props;
  const { rows, answer, isOpen } = item;
  const [isRowByRow, setIsRowByRow] = useState(
    rows.some((row) => row.memberId !== rows[0].memberId),
  );
  const [isChanging, setIsChanging] = useState(false);

  const renderCandidates = (targets: PreviewRow[], onChoose: (memberId: string) => void) =>
    candidates.map((member) => (
      <CandidateRow
        key={member.id}
        member={member}
        groupId={session.groupId}
        isChosen={targets.every((row) => row.memberId === member.id)}
        onPress={() => onChoose(member.id)}
      />
    ));
  const renderRow = (row: PreviewRow) => (
    <View key={row.key}>
      <View className="bg-fill px-4 py-1.5">
        <Text variant="small" weight="medium">
          {formatSlot(row)}
        </Text>
      </View>
      {renderCandidates([row], (memberId) =>
        session.addAnswer(createRowChoices([row], { memberId })),
      )}
    </View>
  );
  const toggleMode = {
    label: t(isRowByRow ? 'imports.allRows' : 'imports.rowByRow'),
    onPress: () => setIsRowByRow(!isRowByRow),
  };
  const showOthers = { label: t('imports.someoneElse'), onPress: () => setIsChanging(true) };

  return (
    <>
      <QuestionCard
        title={quoteText(item.name)}
        countText={t('roster.shifts', { count: rows.length })}
        detail={answer && t('imports.becomes', { text: describeChoice(answer) })}
        trailing={isOpen && <Chip tint="gold" icon="alert-circle" label={t('imports.whichOne')} />}
        isOpen={isOpen}
        actions={rows.length > 1 ? [toggleMode, showOthers] : [showOthers]}
      >
        {isRowByRow
          ? rows.map(renderRow)
          : renderCandidates(rows, (memberId) => answerName({ action: 'assign', memberId }))}
      </QuestionCard>
      {isChanging && <NameSheet {...props} onClose={() => setIsChanging(false)} />}
    </>
  );
}

/** A cell that names no member: a newcomer, a placeholder, several names or a sentence. */
export function UnknownNameQuestion(props: NameProps) {
  const { t } = useTranslation();
  const { quoteText } = useImportFormatter();
  const { describeChoice, answerName } = useNameAnswer(props);
  const [isPicking, setIsPicking] = useState(false);
  const { session, item } = props;
  const { rows, answer, kind, similarKey, isOpen } = item;
  const alias: NameChoice | undefined = similarKey
    ? { action: 'alias', nameKey: similarKey }
    : undefined;
  const create = { label: t('imports.createMember'), onPress: () => answerName(CREATE_MEMBER) };
  const skip = {
    label: t('imports.skip', { count: rows.length }),
    onPress: () => answerName({ action: 'skip' }),
  };

  return (
    <>
      <QuestionCard
        title={quoteText(item.name)}
        countText={t('roster.shifts', { count: rows.length })}
        detail={
          <Text variant="small" tone={answer ? 'text' : 'accentText'}>
            {answer
              ? t('imports.becomes', { text: describeChoice(answer) })
              : t(`imports.${kind}Kind`)}
          </Text>
        }
        trailing={
          <Button
            compact
            kind="outlined"
            label={t('imports.find')}
            onPress={() => setIsPicking(true)}
            className="min-w-20"
          />
        }
        isOpen={isOpen}
        actions={kind === 'person' ? [create, skip] : [skip]}
      >
        {alias && (
          <ChoiceRow
            title={describeChoice(alias)}
            chosen={answer?.action === 'alias'}
            onPress={() => answerName(alias)}
          />
        )}
        {item.isSplittable && (
          <ChoiceRow
            title={t('imports.splitNames')}
            onPress={() => session.addAnswer(createRowChoices(rows, { splitNames: true }))}
          />
        )}
        {kind === 'prose' &&
          rows.map((row) => <ResultRow key={row.key} session={session} row={row} />)}
      </QuestionCard>
      {isPicking && (
        <MemberPicker
          groupId={session.groupId}
          onChoose={({ id }) => answerName({ action: 'assign', memberId: id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
