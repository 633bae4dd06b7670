import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupInput } from '@tanawub/shared/register';
import { FormField } from '@/components/ui/form-field';
import { FormPage } from '@/components/ui/form-page';
import { Hint } from '@/components/ui/notice';
import { Scroll } from '@/components/ui/page';
import { useCheckedForm } from '@/hooks/form';
import { useSaveGroup } from '@/hooks/register';
import type { ScreenProps } from '@/lib/routes';

const emptyValues = { hospital: '', service: '', name: '' };

export function GroupFormScreen({ route }: ScreenProps<'GroupForm'>) {
  const { t } = useTranslation();
  const { group } = route.params;
  const saveMutation = useSaveGroup(group?.id);
  const { control, handleSubmit, formState } = useCheckedForm(groupInput, group ?? emptyValues);

  return (
    <FormPage
      title={t(group ? 'register.editGroup' : 'register.addGroup')}
      dirty={formState.isDirty}
      done={saveMutation.isSuccess}
      submit={{
        label: t('common.save'),
        busy: saveMutation.isPending,
        onPress: handleSubmit((values) => saveMutation.mutate(values)),
      }}
    >
      <Scroll>
        <View className="gap-4">
          <FormField control={control} name="hospital" label={t('members.hospital')} />
          <FormField control={control} name="service" label={t('members.service')} />
          <FormField
            control={control}
            name="name"
            label={t('register.groupName')}
            hint={t('register.groupNameHint')}
          />
          <Hint text={t('register.groupDefinition')} />
        </View>
      </Scroll>
    </FormPage>
  );
}
