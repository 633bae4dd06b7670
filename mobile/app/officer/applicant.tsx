import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { memberInput, type Member } from '@tanawub/shared/members';
import { leftToRight } from '@tanawub/shared/spelling';
import { AccountActions } from '@/components/members/account-actions';
import { RecordFields } from '@/components/members/fields';
import { MemberPicker } from '@/components/members/member-picker';
import { PersonCard } from '@/components/members/person-card';
import { Avatar, IconTile } from '@/components/ui/avatar';
import { RowCard } from '@/components/ui/card';
import { FormPage } from '@/components/ui/form-page';
import { Scroll } from '@/components/ui/page';
import { ChoiceRow, LinkRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useCheckedForm } from '@/hooks/form';
import { useGroup, useMemberDetails } from '@/hooks/members';
import { useNewId } from '@/hooks/server';
import { useLinkAccount } from '@/hooks/users';
import { dotted } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

/** Links an account to a suggested record, to any other, or to a new one. */
export function ApplicantScreen({ route }: ScreenProps<'Applicant'>) {
  const { t } = useTranslation();
  const { account, suggestions } = route.params;
  const { id: userId, email, fullName, memberStatus, service, hospital, groupId } = account;
  const isOfficer = account.role === 'officer';
  const [hasAppliedAction, setHasAppliedAction] = useState(false);
  const detailsOf = useMemberDetails();
  const link = useLinkAccount();
  const [choice, setChoice] = useState<Member | 'new'>();
  const [searching, setSearching] = useState(false);
  const { control, handleSubmit, formState } = useCheckedForm(memberInput, {
    id: useNewId(),
    fullName,
    memberStatus,
    groupId: groupId ?? '',
    memberNumber: '',
  });

  const chosen = choice === 'new' ? undefined : choice;
  const candidates =
    chosen && !suggestions.some(({ id }) => id === chosen.id)
      ? [...suggestions, chosen]
      : suggestions;
  const submit = chosen
    ? () => link.mutate({ userId, to: { memberId: chosen.id } })
    : handleSubmit((member) => link.mutate({ userId, to: { member } }));

  return (
    <FormPage
      title={t(isOfficer ? 'officer.role' : 'members.verify')}
      dirty={formState.isDirty}
      done={link.isSuccess || hasAppliedAction}
      blocked={!choice && t('members.chooseRecord')}
      submit={{
        label: t('members.link'),
        icon: 'link-outline',
        busy: link.isPending,
        onPress: submit,
      }}
    >
      <Scroll>
        <PersonCard
          name={fullName}
          lines={[
            hospital && dotted(t(`members.${memberStatus}`), hospital),
            dotted(service, useGroup(groupId)?.name),
            leftToRight(email),
          ].filter(Boolean)}
        />
        <Section title={t('members.record')}>
          <RowCard>
            {candidates.map((member) => (
              <ChoiceRow
                key={member.id}
                title={member.fullName}
                detail={detailsOf(member)}
                leading={<Avatar name={member.fullName} />}
                chosen={member.id === chosen?.id}
                onPress={() => setChoice(member)}
              />
            ))}
            <ChoiceRow
              title={t('members.newRecord')}
              leading={<IconTile icon="person-add-outline" />}
              chosen={choice === 'new'}
              onPress={() => setChoice('new')}
            />
            <LinkRow
              title={t('members.searchRegister')}
              leading={<IconTile icon="search-outline" />}
              onPress={() => setSearching(true)}
            />
          </RowCard>
        </Section>
        {choice === 'new' && (
          <Section title={t('members.newRecord')}>
            <RecordFields control={control} />
          </Section>
        )}
        <Section title={t('settings.account')}>
          <AccountActions
            account={account}
            fullName={fullName}
            isLinked={false}
            onSuccess={() => setHasAppliedAction(true)}
          />
        </Section>
      </Scroll>
      {searching && (
        <MemberPicker
          withoutAccount
          groupId={groupId}
          onChoose={setChoice}
          onClose={() => setSearching(false)}
        />
      )}
    </FormPage>
  );
}
