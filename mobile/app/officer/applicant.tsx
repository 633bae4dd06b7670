import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { memberInput } from '@tanawub/shared/members';
import { leftToRight } from '@tanawub/shared/spelling';
import { AccountActions } from '@/components/members/account-actions';
import { RecordFields } from '@/components/members/fields';
import { PersonCard } from '@/components/members/person-card';
import { RecordChoice, type RecordSelection } from '@/components/members/record-choice';
import { FormPage } from '@/components/ui/form-page';
import { Scroll } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { Loaded } from '@/components/ui/states';
import { useCheckedForm } from '@/hooks/form';
import { useGroup } from '@/hooks/members';
import { useNewId } from '@/hooks/server';
import { useLinkAccount, useSuggestedMembers } from '@/hooks/users';
import { joinWithDots } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

/** Shows an account that has no member record, and links it to one. */
export function ApplicantScreen({ route }: ScreenProps<'Applicant'>) {
  const { t } = useTranslation();
  const { account } = route.params;
  const { id: userId, email, fullName, memberStatus, service, hospital, groupId } = account;
  const group = useGroup(groupId);
  const suggestionsQuery = useSuggestedMembers(userId);
  const linkMutation = useLinkAccount();
  const [selection, setSelection] = useState<RecordSelection>();
  const [hasAppliedAction, setHasAppliedAction] = useState(false);
  const { control, handleSubmit, formState } = useCheckedForm(memberInput, {
    id: useNewId(),
    fullName,
    memberStatus,
    groupId: groupId ?? '',
    memberNumber: '',
  });

  const linkNewRecord = handleSubmit((member) => linkMutation.mutate({ userId, to: { member } }));

  function submitSelection() {
    if (selection === 'new') void linkNewRecord();
    else if (selection) linkMutation.mutate({ userId, to: { memberId: selection.id } });
  }

  // An officer created by the server command has no profile.
  const profileLines = hospital
    ? [joinWithDots(t(`members.${memberStatus}`), hospital), joinWithDots(service, group?.name)]
    : [];

  return (
    <FormPage
      title={t(account.role === 'officer' ? 'officer.role' : 'members.verify')}
      dirty={formState.isDirty}
      done={linkMutation.isSuccess || hasAppliedAction}
      blocked={!selection && t('members.chooseRecord')}
      submit={{
        label: t('members.link'),
        icon: 'link-outline',
        busy: linkMutation.isPending,
        onPress: submitSelection,
      }}
    >
      <Scroll>
        <PersonCard name={fullName} lines={[...profileLines, leftToRight(email)]} />
        <Section title={t('members.record')}>
          <Loaded query={suggestionsQuery} className="">
            {(suggestions) => (
              <RecordChoice
                suggestions={suggestions}
                groupId={groupId}
                selection={selection}
                onSelect={setSelection}
              />
            )}
          </Loaded>
        </Section>
        {selection === 'new' && (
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
    </FormPage>
  );
}
