import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { Shift } from '@tanawub/shared/roster';
import type { Candidate } from '@tanawub/shared/shift-candidates';
import { useCandidate, useReassignShift } from '@/hooks/manage-shifts';
import { useOfflineReason } from '@/hooks/runtime';
import { useDateFormatter } from '@/hooks/time';
import { formatError } from '@/lib/i18n';
import { Hours } from '../roster/hours';
import { Button } from '../ui/button';
import { DisabledReason, Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { CandidateList } from './candidate-list';
import { CandidateWarning } from './candidate-row';

interface Props {
  /** The shift as the officer saw it. The server refuses the change if it has a later version. */
  shift: Shift;
  assigneeName: string;
  onClose: () => void;
}

/** Gives `shift` to someone else, or opens its form. */
export function ReplaceSheet({ shift, assigneeName, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const offlineReason = useOfflineReason();
  const { id: shiftId, groupId, date, start, end } = shift;
  const plannedShift = { shiftId, date, start, end };
  const [listedCandidate, setListedCandidate] = useState<Candidate>();
  const candidate = useCandidate(plannedShift, listedCandidate?.id) ?? listedCandidate;
  const reassign = useReassignShift(shift);

  function toggleCandidate(chosen: Candidate): void {
    Keyboard.dismiss();
    if (reassign.isPending) return;
    reassign.reset();
    setListedCandidate(chosen.id === candidate?.id ? undefined : chosen);
  }

  function openForm(): void {
    onClose();
    navigation.navigate('ShiftForm', { groupId, shift });
  }

  return (
    <Sheet tall title={t('manageShifts.replace', { name: assigneeName })} onClose={onClose}>
      <Text variant="small" tone="muted" className="-mt-4 pb-3 pe-14 ps-4">
        {`${formatter.day(date, 'short')} · `}
        <Hours of={shift} variant="small" weight="regular" tone="muted" />
        {` · ${shift.location}`}
      </Text>
      <CandidateList
        groupId={groupId}
        plannedShift={plannedShift}
        excludedId={shift.assigneeId}
        chosenId={candidate?.id}
        onChoose={toggleCandidate}
      />
      <View className="gap-2 border-t border-border px-4 py-3">
        {reassign.error ? (
          <Notice tint="red" text={formatError(reassign.error)} />
        ) : (
          <CandidateWarning candidate={candidate} />
        )}
        {candidate && offlineReason && <DisabledReason text={offlineReason} />}
        {candidate ? (
          <Button
            label={t('manageShifts.giveTo', { name: candidate.fullName })}
            disabled={Boolean(offlineReason)}
            busy={reassign.isPending}
            onPress={() => reassign.mutate(candidate, { onSuccess: onClose })}
          />
        ) : (
          <Button
            kind="soft"
            icon="create-outline"
            label={t('manageShifts.editOrCancel')}
            onPress={openForm}
          />
        )}
      </View>
    </Sheet>
  );
}
