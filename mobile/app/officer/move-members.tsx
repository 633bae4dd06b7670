import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggled } from '@tanawub/shared/collections';
import { id } from '@tanawub/shared/fields';
import { moveInput, type MoveInput } from '@tanawub/shared/register';
import { GroupField } from '@/components/members/fields';
import { LinkButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FormPage } from '@/components/ui/form-page';
import { CardList } from '@/components/ui/list';
import { Hint } from '@/components/ui/notice';
import { ChoiceRow } from '@/components/ui/row';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useCheckedForm } from '@/hooks/form';
import { useMemberDetails } from '@/hooks/members';
import { useGroupMembers, useMoveMembers } from '@/hooks/register';

const moveForm = moveInput.extend({ sourceGroupId: id });
const emptyValues = { sourceGroupId: '', groupId: '', memberIds: [] };

/** Stays open after a move, because a rotation consists of one move per group. */
export function MoveMembersScreen() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useCheckedForm(moveForm, emptyValues);
  const [sourceGroupId, targetGroupId] = useWatch({ control, name: ['sourceGroupId', 'groupId'] });
  const { value: selectedIds, onChange: setSelectedIds } = useController({
    control,
    name: 'memberIds',
  }).field;
  // "Select all" skips these, so that moving A to B and then B to C does not move A to C.
  const [movedIds, setMovedIds] = useState<string[]>([]);
  const query = useGroupMembers(sourceGroupId);
  const moveMutation = useMoveMembers();
  const formatDetails = useMemberDetails(sourceGroupId);
  const members = query.data ?? [];

  function selectAllMembers() {
    const memberIds = members.map((member) => member.id);
    setSelectedIds(memberIds.filter((memberId) => !movedIds.includes(memberId)));
  }

  function submitMove(input: MoveInput) {
    moveMutation.mutate(input, {
      onSuccess() {
        setMovedIds([...movedIds, ...input.memberIds]);
        setSelectedIds([]);
      },
    });
  }

  function getBlockingReason() {
    if (!sourceGroupId || !targetGroupId || sourceGroupId === targetGroupId) {
      return t('register.chooseTwoGroups');
    }
    return selectedIds.length === 0 && t('register.chooseMembers');
  }

  const header = (
    <View className="gap-3">
      <GroupField
        control={control}
        name="sourceGroupId"
        label={t('register.sourceGroup')}
        onChosen={() => setSelectedIds([])}
      />
      <GroupField control={control} name="groupId" label={t('register.targetGroup')} />
      <Hint text={t('register.moveEffects')} />
      {members.length > 0 && (
        <LinkButton
          label={t('common.selectAll')}
          onPress={selectAllMembers}
          className="-mt-2 self-end"
        />
      )}
    </View>
  );
  const emptyGroup = (
    <Loaded query={query} className="mt-4">
      {() => <EmptyState icon="people-outline" title={t('register.emptyGroup')} />}
    </Loaded>
  );

  return (
    <FormPage
      title={t('register.moveMembers')}
      dirty={selectedIds.length > 0}
      done={false}
      blocked={getBlockingReason()}
      submit={{
        label:
          selectedIds.length > 0
            ? t('register.moveCount', { count: selectedIds.length })
            : t('register.moveMembers'),
        busy: moveMutation.isPending,
        onPress: handleSubmit(submitMove),
      }}
    >
      <CardList
        items={members}
        header={header}
        empty={sourceGroupId ? emptyGroup : undefined}
        draw={(member) => (
          <ChoiceRow
            several
            title={member.fullName}
            titleAccessory={
              movedIds.includes(member.id) && <Chip tint="gold" label={t('register.justMoved')} />
            }
            detail={formatDetails(member)}
            chosen={selectedIds.includes(member.id)}
            onPress={() => setSelectedIds(toggled(selectedIds, member.id))}
          />
        )}
      />
    </FormPage>
  );
}
