import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NameChoice } from '@tanawub/shared/imports';
import { useMemberDetails } from '@/hooks/members';
import { forRows } from '@/lib/imports';
import { MemberPicker } from '../members/member-picker';
import { Avatar, IconTile } from '../ui/avatar';
import { ChoiceRow, LinkRow, Row } from '../ui/row';
import { QuestionCard, type QuestionProps } from './question-card';

/** A name that matches several members, or none. */
export function NameQuestion(props: QuestionProps) {
  const { question, groupId, members, names, onAnswer, onSplit } = props;
  const { t } = useTranslation();
  const detailsOf = useMemberDetails(groupId);
  const [searching, setSearching] = useState(false);
  const { rows } = question;
  const { nameKey } = rows[0];
  const name = names.get(nameKey);
  const namesakes = name?.kind === 'namesakes';

  const forName = (choice: NameChoice) => ({ names: { [nameKey]: choice } });
  const assign = (memberId: string) =>
    onAnswer(namesakes ? forRows(rows, { memberId }) : forName({ action: 'assign', memberId }));

  return (
    <>
      <QuestionCard {...props} skip={namesakes ? undefined : forName({ action: 'skip' })}>
        {name?.candidateIds
          .flatMap((id) => members.get(id) ?? [])
          .map((member) => (
            <ChoiceRow
              key={member.id}
              title={member.fullName}
              detail={detailsOf(member)}
              leading={<Avatar name={member.fullName} />}
              onPress={() => assign(member.id)}
            />
          ))}
        {namesakes && rows.length > 1 && (
          <Row
            title={t('imports.rowByRow')}
            leading={<IconTile icon="list-outline" />}
            onPress={() => onSplit(nameKey)}
          />
        )}
        {!namesakes && (
          <LinkRow
            title={t('imports.findMember')}
            leading={<IconTile icon="search-outline" />}
            onPress={() => setSearching(true)}
          />
        )}
        {name?.kind === 'person' && (
          <Row
            title={t('imports.createMember')}
            leading={<IconTile icon="person-add-outline" />}
            onPress={() => onAnswer(forName({ action: 'create', memberStatus: 'resident' }))}
          />
        )}
      </QuestionCard>
      {searching && (
        <MemberPicker
          groupId={groupId}
          onChoose={({ id }) => assign(id)}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
