import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isApiError } from '@tanawub/shared/api-errors';
import { memberInput, type Member } from '@tanawub/shared/members';
import { memberWithAccount } from '@tanawub/shared/register';
import { RecordFields } from '@/components/members/fields';
import { NamesakeNotice } from '@/components/members/namesake-notice';
import { FormPage } from '@/components/ui/form-page';
import { Notice } from '@/components/ui/notice';
import { Scroll } from '@/components/ui/page';
import { useCheckedForm } from '@/hooks/form';
import { useMemberDetails } from '@/hooks/members';
import { useSaveMember } from '@/hooks/register';
import { useNewId } from '@/hooks/server';
import { joinWithDots } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

const toFormValues = (member: Partial<Member>) => ({
  fullName: member.fullName ?? '',
  memberStatus: member.memberStatus ?? 'resident',
  groupId: member.groupId ?? '',
  memberNumber: member.memberNumber ?? '',
});

export function MemberFormScreen({ route: { params } }: ScreenProps<'MemberForm'>) {
  const { t } = useTranslation();
  const formatDetails = useMemberDetails();
  /** The stored record that the edit is based on. */
  const [member, setMember] = useState(params.member);
  const newId = useNewId();
  const id = member?.id ?? newId;
  const saveMutation = useSaveMember(member?.id);
  const {
    control,
    handleSubmit,
    reset,
    formState: { dirtyFields },
  } = useCheckedForm(memberInput, toFormValues(params.member ?? { groupId: params.groupId }));
  const fullName = useWatch({ control, name: 'fullName' });

  /** Takes another officer's changes into the fields that were not edited here. */
  function rebaseForm(error: unknown) {
    if (!isApiError(error, 'edit_outdated')) return;
    const currentMember = memberWithAccount.parse(error.details?.current);
    setMember(currentMember);
    reset(toFormValues(currentMember), { keepDirtyValues: true });
  }

  const warnings = (
    <>
      {member && member !== params.member && (
        <Notice
          text={t('register.changedMeanwhile', {
            current: joinWithDots(member.fullName, formatDetails(member)),
          })}
        />
      )}
      {dirtyFields.fullName && <NamesakeNotice fullName={fullName} memberId={id} />}
      {member && dirtyFields.groupId && <Notice text={t('register.moveEffects')} />}
    </>
  );

  return (
    <FormPage
      title={t(member ? 'register.editMember' : 'register.addMember')}
      dirty={Object.keys(dirtyFields).length > 0}
      done={saveMutation.isSuccess}
      warnings={warnings}
      submit={{
        label: t('common.save'),
        busy: saveMutation.isPending,
        onPress: handleSubmit((values) =>
          saveMutation.mutate({ ...values, id, version: member?.version }, { onError: rebaseForm }),
        ),
      }}
    >
      <Scroll>
        <RecordFields control={control} />
      </Scroll>
    </FormPage>
  );
}
