import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportBatch, ImportPreview } from '@tanawub/shared/imports';
import { useImportFormatter } from '@/hooks/import-text';
import type { StepProps } from '@/hooks/imports';
import { useGroup } from '@/hooks/members';
import { listNameItems } from '@/lib/imports/names';
import { listAffected } from '@/lib/imports/summary';
import { groupTitle } from '@/lib/names';
import { IconTile } from '../ui/avatar';
import { Button } from '../ui/button';
import { HeroCard, RowCard, Stripe } from '../ui/card';
import { Icon } from '../ui/icon';
import { Hint } from '../ui/notice';
import { Scroll, StackPage } from '../ui/page';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

function ResultHero({
  batch,
  preview: { period },
}: {
  batch: ImportBatch;
  preview: ImportPreview;
}) {
  const { t } = useTranslation();
  const { formatPeriod } = useImportFormatter();
  const group = useGroup(batch.groupId);
  const counts = { ...batch, unchanged: batch.rowCount - batch.added - batch.changed };
  return (
    <HeroCard>
      <View className="flex-row items-center gap-4 p-4">
        <View className="h-14 w-14 items-center justify-center rounded-card bg-hero-raised">
          <Icon name="checkmark-circle" size={32} tone="heroGold" />
        </View>
        <View className="flex-1">
          <Text role="alert" variant="eyebrow" tone="heroGold">
            {t('imports.shiftsImported', { count: batch.rowCount })}
          </Text>
          <Text variant="title" tone="onHero">
            {period ? formatPeriod(period) : t('imports.noShifts')}
          </Text>
          <Text variant="small" tone="heroMuted">
            {groupTitle(group)}
          </Text>
        </View>
      </View>
      <View className="flex-row bg-hero-raised py-2">
        {(['added', 'changed', 'cancelled', 'unchanged'] as const).map((total) => (
          <View key={total} accessible className="flex-1 items-center">
            <Text variant="headline" tone="onHero">
              {counts[total]}
            </Text>
            <Text variant="tab" tone="heroMuted">
              {t(`imports.${total}Total`)}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

function AffectedMembers({ session, preview }: StepProps) {
  const { t } = useTranslation();
  const { formatDate } = useImportFormatter();
  const cancelled = preview.missing.filter(({ id }) => session.missing[id] === 'cancel');
  const affected = listAffected(preview, cancelled);
  const notified = affected.filter(({ isNotified }) => isNotified);
  if (affected.length === 0) return null;

  return (
    <Section
      title={t('imports.members')}
      aside={t('imports.affectedCount', { count: affected.length })}
    >
      <RowCard>
        {notified.length > 0 && (
          <Row
            title={t('imports.notifiedCount', { count: notified.length })}
            detail={notified.map(({ fullName }) => fullName).join(t('common.comma'))}
            leading={<IconTile icon="notifications-outline" />}
          />
        )}
        {affected
          .filter(({ isNotified }) => !isNotified)
          .map(({ id, fullName, date }) => (
            <View key={id}>
              <Row
                title={t('imports.tellYourself', { name: fullName })}
                detail={t('imports.noAccount', { date: formatDate(date) })}
                leading={<IconTile icon="notifications-off-outline" tint="gold" />}
              />
              <Stripe kind="waiting" />
            </View>
          ))}
      </RowCard>
    </Section>
  );
}

function RememberedAnswers({ session, preview }: StepProps) {
  const { t } = useTranslation();
  const { labels, source } = preview;
  const skippedCount = labels.filter(({ choice }) => choice.action === 'skip').length;
  const spellingCount = listNameItems(preview, session.choices).filter(
    ({ kind, answer }) => kind === 'person' && answer && answer.action !== 'create',
  ).length;
  const labelTexts = [
    labels.length > skippedCount &&
      t('imports.labelsWithHours', { total: String(labels.length - skippedCount) }),
    skippedCount > 0 && t('imports.labelsSkipped', { total: String(skippedCount) }),
  ];
  const answers = {
    layout: t(`imports.${source?.layout ?? 'list'}`),
    labels: labelTexts.filter(Boolean).join(t('common.comma')),
    namesStep: spellingCount > 0 ? t('imports.spellingCount', { count: spellingCount }) : '',
  };

  return (
    <Section title={t('imports.nextTime')}>
      <RowCard>
        <Hint
          icon="bookmark"
          tone="primaryText"
          text={t('imports.remembered')}
          className="bg-primary-soft px-4 py-3"
        />
        {(['layout', 'labels', 'namesStep'] as const)
          .filter((key) => answers[key])
          .map((key) => (
            <View key={key} className="flex-row flex-wrap justify-between gap-x-3 px-4 py-2.5">
              <Text tone="muted">{t(`imports.${key}`)}</Text>
              <Text weight="medium" className="shrink">
                {answers[key]}
              </Text>
            </View>
          ))}
      </RowCard>
    </Section>
  );
}

export function ImportResult({ batch, ...step }: StepProps & { batch: ImportBatch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showShifts = () =>
    navigation.dispatch(
      StackActions.replace('GroupShifts', {
        groupId: batch.groupId,
        date: step.preview.period?.first,
      }),
    );
  const footer = (
    <>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      <Button
        kind="soft"
        icon="calendar-outline"
        label={t('imports.seeShifts')}
        onPress={showShifts}
      />
    </>
  );

  return (
    <StackPage modal title={t('imports.title')} footer={footer}>
      <Scroll>
        <ResultHero batch={batch} preview={step.preview} />
        <AffectedMembers {...step} />
        <RememberedAnswers {...step} />
      </Scroll>
    </StackPage>
  );
}
