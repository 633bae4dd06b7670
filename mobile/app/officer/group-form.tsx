import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isApiError } from '@tanawub/shared/api-errors';
import { group as groupSchema } from '@tanawub/shared/members';
import { groupInput } from '@tanawub/shared/register';
import { IconTile } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { ConfirmedButton } from '@/components/ui/confirmed-button';
import { FormField } from '@/components/ui/form-field';
import { FormPage } from '@/components/ui/form-page';
import { Hint, Notice } from '@/components/ui/notice';
import { Scroll } from '@/components/ui/page';
import { LinkRow } from '@/components/ui/row';
import { useCheckedForm } from '@/hooks/form';
import { useDuplicateGroupIds } from '@/hooks/members';
import { useDeleteGroup, useGroupMembers, useSaveGroup } from '@/hooks/register';
import { formatGroupWithHospital } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

const emptyValues = { hospital: '', service: '', name: '' };

/** Opens the members of a group or, if it has none, offers to delete it. */
function GroupActions({ groupId, onDeleted }: { groupId: string; onDeleted: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberCount = useGroupMembers(groupId).data?.length;
  const deleteMutation = useDeleteGroup();
  if (memberCount === undefined) return null;
  return memberCount > 0 ? (
    <Card>
      <LinkRow
        title={t('register.memberCount', { count: memberCount })}
        leading={<IconTile icon="people-outline" />}
        onPress={() => navigation.navigate('Members', { groupId })}
      />
    </Card>
  ) : (
    <ConfirmedButton
      icon="trash-outline"
      label={t('register.deleteGroup')}
      warning={t('register.deleteGroupText')}
      busy={deleteMutation.isPending}
      onPress={() => deleteMutation.mutate(groupId, { onSuccess: onDeleted })}
    />
  );
}

export function GroupFormScreen({ route: { params } }: ScreenProps<'GroupForm'>) {
  const { t } = useTranslation();
  /** The stored group that the edit is based on. */
  const [group, setGroup] = useState(params.group);
  const [isDeleted, setIsDeleted] = useState(false);
  const duplicateIds = useDuplicateGroupIds();
  const saveMutation = useSaveGroup(group?.id);
  const {
    control,
    handleSubmit,
    reset,
    formState: { dirtyFields },
  } = useCheckedForm(groupInput, params.group ?? params.initialValues ?? emptyValues);

  /** Takes another officer's changes into the fields that were not edited here. */
  function rebaseForm(error: unknown) {
    if (!isApiError(error, 'edit_outdated')) return;
    const currentGroup = groupSchema.parse(error.details?.current);
    setGroup(currentGroup);
    reset(currentGroup, { keepDirtyValues: true });
  }

  return (
    <FormPage
      title={t(group ? 'register.editGroup' : 'register.addGroup')}
      dirty={Object.keys(dirtyFields).length > 0}
      done={saveMutation.isSuccess || isDeleted}
      warnings={
        group !== params.group && (
          <Notice
            text={t('register.changedMeanwhile', { current: formatGroupWithHospital(group) })}
          />
        )
      }
      submit={{
        label: t('common.save'),
        busy: saveMutation.isPending,
        onPress: handleSubmit((values) => saveMutation.mutate(values, { onError: rebaseForm })),
      }}
    >
      <Scroll>
        <View className="gap-4">
          {group && duplicateIds.has(group.id) && (
            <Notice text={t('register.duplicateGroupText')} />
          )}
          <FormField control={control} name="hospital" label={t('members.hospital')} />
          <FormField control={control} name="service" label={t('members.service')} />
          <FormField
            control={control}
            name="name"
            label={t('register.groupName')}
            hint={t('register.groupNameHint')}
          />
          <Hint text={t('register.groupDefinition')} />
          {group && <GroupActions groupId={group.id} onDeleted={() => setIsDeleted(true)} />}
        </View>
      </Scroll>
    </FormPage>
  );
}
