import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MissingShift } from '@tanawub/shared/imports';
import { useImportFormatter } from '@/hooks/import-text';
import type { ImportSession, StepProps } from '@/hooks/imports';
import { Button } from '../ui/button';
import { Stripe } from '../ui/card';
import { Chip } from '../ui/chip';
import { Notice } from '../ui/notice';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { Segmented } from '../ui/segmented';
import { ConfirmSheet } from '../ui/sheet';

export function MissingHeading({ session, preview: { missing } }: StepProps) {
  const { t } = useTranslation();

  function cancelUnworked() {
    session.decideMissing(
      missing.filter(({ worked }) => !worked),
      'cancel',
    );
    session.decideMissing(
      missing.filter(({ id, worked }) => worked && !session.missing[id]),
      'keep',
    );
  }

  return (
    <Section title={t('imports.missing')}>
      {missing.length > 1 && (
        <View className="flex-row flex-wrap gap-2 pb-2">
          <Button
            compact
            kind="soft"
            label={t('imports.keepAll')}
            onPress={() => session.decideMissing(missing, 'keep')}
            className="grow"
          />
          {missing.some(({ worked }) => !worked) && (
            <Button
              compact
              kind="danger"
              label={t(
                missing.some(({ worked }) => worked)
                  ? 'imports.cancelAllUpcoming'
                  : 'imports.cancelAll',
              )}
              onPress={cancelUnworked}
              className="grow"
            />
          )}
        </View>
      )}
    </Section>
  );
}

export function MissingRow({ session, shift }: { session: ImportSession; shift: MissingShift }) {
  const { t } = useTranslation();
  const { formatSlot } = useImportFormatter();
  const name = session.members.get(shift.assigneeId)?.fullName ?? '';
  const decision = session.missing[shift.id];
  return (
    <View testID="missing-shift" className="flex-row flex-wrap items-center justify-end">
      <Row
        title={name}
        titleAccessory={shift.worked && <Chip tint="neutral" label={t('imports.worked')} />}
        detail={formatSlot(shift)}
        className="grow basis-40"
      />
      <Segmented
        label={`${name} ${formatSlot(shift)}`}
        options={(['keep', 'cancel'] as const).map((value) => ({
          value,
          label: t(`imports.${value}`),
        }))}
        value={decision}
        onChange={(action) => session.decideMissing([shift], action)}
        className="my-2 me-2 w-[184px] border border-border"
      />
      {!decision && <Stripe kind="waiting" />}
    </View>
  );
}

export function CancellationSheet({
  session,
  onClose,
}: {
  session: ImportSession;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { cancelled, submitImport } = session;
  const workedCount = cancelled.filter(({ worked }) => worked).length;
  return (
    <ConfirmSheet
      title={t('imports.cancelShifts', { count: cancelled.length })}
      text={t('imports.cancelShiftsText')}
      actions={[{ label: t('imports.cancelAndImport'), kind: 'danger', onPress: submitImport }]}
      onClose={onClose}
    >
      {workedCount > 0 && <Notice text={t('imports.workedCount', { count: workedCount })} />}
    </ConfirmSheet>
  );
}
