import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { memberInput, type MemberStatus } from '@tanawub/shared/members';
import { hasStatusConflict, type MemberWithAccount } from '@tanawub/shared/register';
import { leftToRight } from '@tanawub/shared/spelling';
import { AccountActions } from '@/components/members/account-actions';
import { RecordFields } from '@/components/members/fields';
import { NamesakeNotice } from '@/components/members/namesake-notice';
import { PersonCard } from '@/components/members/person-card';
import { RecordChoice } from '@/components/members/record-choice';
import { StatusChoice } from '@/components/members/status-choice';
import { IconTile } from '@/components/ui/avatar';
import { FormPage } from '@/components/ui/form-page';
import { Notice } from '@/components/ui/notice';
import { Scroll } from '@/components/ui/page';
import { ChoiceRow, Row } from '@/components/ui/row';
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
  const [selection, setSelection] = useState<MemberWithAccount | 'new'>();
  const [chosenStatus, setChosenStatus] = useState<MemberStatus>();
  const [hasAppliedAction, setHasAppliedAction] = useState(false);
  const newRecordId = useNewId();
  const { control, handleSubmit, formState } = useCheckedForm(memberInput, {
    id: newRecordId,
    fullName,
    memberStatus,
    groupId: groupId ?? '',
    memberNumber: '',
  });
  const newRecordName = useWatch({ control, name: 'fullName' });
  const record = selection === 'new' ? undefined : selection;
  const isStatusInDoubt = record !== undefined && hasStatusConflict(account, record);

  const linkNewRecord = handleSubmit((member) => linkMutation.mutate({ userId, to: { member } }));

  function submitSelection() {
    if (!record) return linkNewRecord();
    const to = { memberId: record.id, memberStatus: isStatusInDoubt ? chosenStatus : undefined };
    linkMutation.mutate({ userId, to });
  }

  function getBlockingReason() {
    if (!selection) return t('members.chooseRecord');
    return isStatusInDoubt && !chosenStatus && t('users.chooseStatus');
  }

  // An officer created by the server command has no profile.
  const hasProfile = hospital !== '';
  const warnings = (
    <>
      {selection === 'new' && <NamesakeNotice fullName={newRecordName} memberId={newRecordId} />}
      {record?.suspended && <Notice tint="red" text={t('users.linkLiftsSuspension')} />}
    </>
  );

  return (
    <FormPage
      title={t(account.role === 'officer' ? 'officer.role' : 'members.verify')}
      dirty={formState.isDirty}
      done={linkMutation.isSuccess || hasAppliedAction}
      blocked={getBlockingReason()}
      warnings={warnings}
      submit={{
        label: t('members.link'),
        icon: 'link-outline',
        busy: linkMutation.isPending,
        onPress: submitSelection,
      }}
    >
      <Scroll>
        <PersonCard name={fullName} lines={[leftToRight(email)]}>
          {hasProfile && (
            <Row
              title={joinWithDots(service, group?.name)}
              detail={joinWithDots(t(`members.${memberStatus}`), hospital)}
              leading={<IconTile icon="people-outline" />}
            />
          )}
        </PersonCard>
        <Section title={t('members.record')}>
          <Loaded query={suggestionsQuery} className="">
            {(suggestions) => (
              <RecordChoice
                withoutAccount
                suggestions={suggestions}
                groupId={groupId}
                selection={record}
                onSelect={setSelection}
              >
                <ChoiceRow
                  title={t('members.newRecord')}
                  leading={<IconTile icon="person-add-outline" />}
                  chosen={selection === 'new'}
                  onPress={() => setSelection('new')}
                />
              </RecordChoice>
            )}
          </Loaded>
        </Section>
        {isStatusInDoubt && (
          <Section title={t('users.statusDiffers')}>
            <StatusChoice
              title={t('users.whichStatus')}
              declaredStatus={memberStatus}
              value={chosenStatus}
              onChange={setChosenStatus}
            />
          </Section>
        )}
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
