import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { memberStatuses } from '@tanawub/shared/members';
import {
  SKIP_ANSWER,
  type RegisterQuestion,
  type RegisterRow,
} from '@tanawub/shared/register-import';
import { leftToRight } from '@tanawub/shared/spelling';
import { useGroups, useMemberDetails } from '@/hooks/members';
import { i18n } from '@/lib/i18n';
import { groupTitle, joinWithDots } from '@/lib/names';
import { GroupPicker } from '../members/group-picker';
import { Avatar, IconTile } from '../ui/avatar';
import { ChoiceRow, LinkRow } from '../ui/row';

const MAX_OPTIONS = 5;

export interface AnswerProps {
  question: RegisterQuestion;
  /** The file rows of `question.rowIndexes`. */
  rows: RegisterRow[];
  answer?: string;
  onAnswer: (answer: string) => void;
}

export function formatRowDetails({
  sheet,
  line,
  memberNumber,
  status,
  service,
  group,
}: RegisterRow) {
  const lineText = i18n.t('registerImport.line', { line: String(line) });
  return joinWithDots(
    sheet !== group && sheet,
    lineText,
    memberNumber && leftToRight(memberNumber),
    status,
    service,
    group,
  );
}

function GroupAnswers({ question, rows: [row], answer, onAnswer }: AnswerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPicking, setIsPicking] = useState(false);
  const listedIds = [...question.candidateGroupIds.slice(0, MAX_OPTIONS), answer];
  const listedGroups = useGroups().data?.filter(({ id }) => listedIds.includes(id));

  // The server takes the answer once a group with this id exists.
  function openGroupForm() {
    const initialValues = {
      id: randomUUID(),
      hospital: row?.hospital ?? '',
      service: row?.service ?? '',
      name: row?.group ?? '',
    };
    onAnswer(initialValues.id);
    navigation.navigate('GroupForm', { initialValues });
  }

  return (
    <>
      {listedGroups?.map((group) => (
        <ChoiceRow
          key={group.id}
          title={groupTitle(group)}
          detail={group.hospital}
          leading={
            <IconTile icon="people-outline" tint={group.id === answer ? 'raised' : 'green'} />
          }
          chosen={group.id === answer}
          onPress={() => onAnswer(group.id)}
        />
      ))}
      <LinkRow
        title={t('members.chooseGroup')}
        leading={<IconTile icon="search-outline" />}
        onPress={() => setIsPicking(true)}
      />
      <LinkRow
        title={t('register.addGroup')}
        leading={<IconTile icon="add" />}
        onPress={openGroupForm}
      />
      {isPicking && (
        <GroupPicker
          chosenId={answer}
          onChoose={({ id }) => onAnswer(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function StatusAnswers({ answer, onAnswer }: AnswerProps) {
  const { t } = useTranslation();
  return memberStatuses.map((status) => (
    <ChoiceRow
      key={status}
      title={t(`members.${status}`)}
      chosen={status === answer}
      onPress={() => onAnswer(status)}
    />
  ));
}

function ConflictAnswers({ question, rows, answer, onAnswer }: AnswerProps) {
  return rows.slice(0, MAX_OPTIONS).map((row, index) => {
    const rowIndex = String(question.rowIndexes[index]);
    return (
      <ChoiceRow
        key={rowIndex}
        title={row.fullName}
        detail={formatRowDetails(row)}
        chosen={rowIndex === answer}
        onPress={() => onAnswer(rowIndex)}
      />
    );
  });
}

function RecordAnswers({ question: { kind, candidates }, answer, onAnswer }: AnswerProps) {
  const { t } = useTranslation();
  const formatDetails = useMemberDetails();
  const isNewRecord = ![undefined, SKIP_ANSWER, ...candidates.map(({ id }) => id)].includes(answer);
  return (
    <>
      {candidates.map((member) => (
        <ChoiceRow
          key={member.id}
          title={member.fullName}
          detail={formatDetails(member)}
          leading={
            <Avatar name={member.fullName} kind={member.id === answer ? 'marked' : 'plain'} />
          }
          chosen={member.id === answer}
          onPress={() => onAnswer(member.id)}
        />
      ))}
      {kind === 'identity' && (
        <ChoiceRow
          title={t('members.newRecord')}
          leading={<IconTile icon="person-add-outline" tint={isNewRecord ? 'raised' : 'green'} />}
          chosen={isNewRecord}
          onPress={() => onAnswer(randomUUID())}
        />
      )}
    </>
  );
}

/** The rows that answer each kind of question, besides skipping it. */
export const answerComponents: Record<RegisterQuestion['kind'], ComponentType<AnswerProps> | null> =
  {
    group: GroupAnswers,
    status: StatusAnswers,
    conflict: ConflictAnswers,
    identity: RecordAnswers,
    number_taken: RecordAnswers,
    invalid: null,
  };
