import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NameChoice, PreviewMember } from '@tanawub/shared/imports';
import { keepTogether, useImportFormatter } from '@/hooks/import-text';
import type { StepProps } from '@/hooks/imports';
import { useMemberDetails, useNamesakeDetail } from '@/hooks/members';
import { createNameChoices, type NameItem } from '@/lib/imports/names';
import { joinWithDots } from '@/lib/names';
import { MemberPicker } from '../members/member-picker';
import { IconTile } from '../ui/avatar';
import { RowCard } from '../ui/card';
import { ChoiceRow, LinkRow } from '../ui/row';
import { Sheet } from '../ui/sheet';

export interface NameProps extends StepProps {
  item: NameItem;
}

export const CREATE_MEMBER: NameChoice = { action: 'create', memberStatus: 'resident' };

/** Returns a name's candidates, the text of its answer, and the function that answers it. */
export function useNameAnswer({ session, preview, item }: NameProps) {
  const { t } = useTranslation();

  function describeChoice(choice: NameChoice): string {
    if (choice.action === 'skip') return t('imports.nameSkipped');
    if (choice.action === 'create') return t('imports.newMember');
    if (choice.action === 'alias') {
      const other = preview.names.find(({ key }) => key === choice.nameKey);
      return t('imports.samePerson', { name: other?.name ?? '' });
    }
    const member = session.members.get(choice.memberId);
    return joinWithDots(
      member?.fullName,
      member?.memberNumber && keepTogether(member.memberNumber),
      member && member.groupId !== session.groupId && t('imports.otherGroup'),
    );
  }

  return {
    describeChoice,
    candidates: item.candidateIds.flatMap((id) => session.members.get(id) ?? []),
    answerName: (choice: NameChoice) =>
      session.addAnswer(createNameChoices([[item, choice]], session.choices)),
  };
}

interface CandidateProps {
  member: PreviewMember;
  groupId: string;
  isChosen: boolean;
  onPress: () => void;
}

export function CandidateRow({ member, groupId, isChosen, onPress }: CandidateProps) {
  const { t } = useTranslation();
  const { formatDate } = useImportFormatter();
  const formatDetails = useMemberDetails(groupId);
  const formatNamesakeDetail = useNamesakeDetail();
  const { memberNumber, lastShift } = member;
  const lines = [
    joinWithDots(
      formatDetails(member),
      !memberNumber && formatNamesakeDetail(member.id, member.email),
    ),
  ];
  if (lastShift && !memberNumber)
    lines.push(
      t('imports.lastShift', {
        shift: joinWithDots(formatDate(lastShift.date), lastShift.location),
      }),
    );
  return (
    <ChoiceRow
      title={member.fullName}
      detail={lines.join('\n')}
      chosen={isChosen}
      onPress={onPress}
    />
  );
}

/** Every possible answer for a name. */
export function NameSheet({ onClose, ...props }: NameProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { quoteText } = useImportFormatter();
  const { candidates, answerName } = useNameAnswer(props);
  const [isPicking, setIsPicking] = useState(false);
  const { name, answer, rows, kind } = props.item;
  const { groupId } = props.session;

  function submitChoice(choice: NameChoice) {
    onClose();
    answerName(choice);
  }

  return (
    <Sheet title={quoteText(name)} onClose={onClose}>
      <RowCard>
        {candidates.map((member) => (
          <CandidateRow
            key={member.id}
            {...{ member, groupId }}
            isChosen={answer?.action === 'assign' && answer.memberId === member.id}
            onPress={() => submitChoice({ action: 'assign', memberId: member.id })}
          />
        ))}
        {(kind === 'person' || kind === 'namesakes') && (
          <ChoiceRow
            title={t('imports.createMember')}
            chosen={answer?.action === 'create'}
            onPress={() => submitChoice(CREATE_MEMBER)}
          />
        )}
        <ChoiceRow
          title={t('imports.skip', { count: rows.length })}
          chosen={answer?.action === 'skip'}
          onPress={() => submitChoice({ action: 'skip' })}
        />
        <LinkRow
          title={t('imports.findMember')}
          leading={<IconTile icon="search-outline" />}
          onPress={() => setIsPicking(true)}
        />
      </RowCard>
      {isPicking && (
        <MemberPicker
          groupId={groupId}
          onChoose={({ id }) => submitChoice({ action: 'assign', memberId: id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Sheet>
  );
}
