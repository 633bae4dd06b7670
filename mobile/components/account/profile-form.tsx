import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { profileInput, type User } from '@tanawub/shared/accounts';
import { useSaveProfile } from '@/hooks/account';
import { useCheckedForm } from '@/hooks/form';
import { GroupField, StatusField } from '../members/fields';
import { FormField } from '../ui/form-field';
import { FormPage } from '../ui/form-page';
import { Scroll } from '../ui/page';
import { Text } from '../ui/text';

export function ProfileForm({
  user: { fullName, memberStatus, hospital, service, groupId },
}: {
  user: User;
}) {
  const { t } = useTranslation();
  const save = useSaveProfile();
  const { control, handleSubmit, setValue, formState } = useCheckedForm(profileInput, {
    fullName,
    memberStatus,
    hospital,
    service,
    groupId,
  });

  return (
    <FormPage
      title={t('account.profileTitle')}
      dirty={formState.isDirty}
      done={save.isSuccess}
      submit={{
        label: t('account.sendProfile'),
        busy: save.isPending,
        onPress: handleSubmit((profile) => save.mutate(profile)),
      }}
    >
      <Scroll>
        <View className="gap-4">
          <Text tone="muted">{t('account.profileText')}</Text>
          <FormField
            control={control}
            name="fullName"
            label={t('members.fullName')}
            hint={t('account.nameHint')}
            autoComplete="name"
            autoCapitalize="words"
          />
          <StatusField control={control} name="memberStatus" />
          <GroupField
            control={control}
            name="groupId"
            hint={t('account.groupHint')}
            onChosen={(group) => {
              setValue('hospital', group.hospital, { shouldValidate: true });
              setValue('service', group.service, { shouldValidate: true });
            }}
          />
          <FormField control={control} name="hospital" label={t('members.hospital')} />
          <FormField control={control} name="service" label={t('members.service')} />
        </View>
      </Scroll>
    </FormPage>
  );
}
