import { useTranslation } from 'react-i18next';
import { memberInput } from '@tanawub/shared/members';
import { RecordFields } from '@/components/members/fields';
import { FormPage } from '@/components/ui/form-page';
import { Notice } from '@/components/ui/notice';
import { Scroll } from '@/components/ui/page';
import { useCheckedForm } from '@/hooks/form';
import { useSaveMember } from '@/hooks/register';
import type { ScreenProps } from '@/lib/routes';

export function MemberFormScreen({ route }: ScreenProps<'MemberForm'>) {
  const { t } = useTranslation();
  const { member, groupId } = route.params;
  const saveMutation = useSaveMember(member?.id);
  const { control, handleSubmit, formState } = useCheckedForm(memberInput, {
    fullName: member?.fullName ?? '',
    memberStatus: member?.memberStatus ?? 'resident',
    groupId: member?.groupId ?? groupId ?? '',
    memberNumber: member?.memberNumber ?? '',
  });
  const isMove = member !== undefined && formState.dirtyFields.groupId;

  return (
    <FormPage
      title={t(member ? 'register.editMember' : 'register.addMember')}
      dirty={formState.isDirty}
      done={saveMutation.isSuccess}
      warnings={isMove && <Notice text={t('register.moveEffects')} />}
      submit={{
        label: t('common.save'),
        busy: saveMutation.isPending,
        onPress: handleSubmit((values) => saveMutation.mutate(values)),
      }}
    >
      <Scroll>
        <RecordFields control={control} />
      </Scroll>
    </FormPage>
  );
}
