import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOfflineReason, useRuntime } from '@/hooks/runtime';
import { useDateFormatter } from '@/hooks/time';
import type { CopyReport, OrphanedEvent } from '@/lib/calendar/state';
import { joinWithDots } from '@/lib/names';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon, type IconName } from '../ui/icon';
import { DisabledReason, Hint } from '../ui/notice';
import { Text } from '../ui/text';

interface ProblemCardProps {
  icon: IconName;
  title: string;
  text: string;
  children: ReactNode;
}

function ProblemCard({ icon, title, text, children }: ProblemCardProps) {
  return (
    <Card stripe="waiting" className="mt-3 gap-2.5 px-4 py-3">
      <View className="flex-row gap-1.5">
        <View className="pt-[3px]">
          <Icon name={icon} size={16} tone="accentText" />
        </View>
        <View className="flex-1">
          <Text weight="medium">{title}</Text>
          <Text variant="small" tone="muted">
            {text}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

export function CopiesCard({ report }: { report: CopyReport }) {
  const { t } = useTranslation();
  const { calendar } = useRuntime();
  const offlineReason = useOfflineReason();
  const removeMutation = useMutation({ mutationFn: () => calendar.removeCopies(report.calendar) });
  const { state, title } = report.calendar;
  const values = { count: report.shiftCount, name: title };
  const wasListed = state === 'usable' || state === 'read_only';

  return (
    <ProblemCard
      icon="copy-outline"
      title={t(wasListed ? 'calendar.copies' : 'calendar.possibleCopies', values)}
      text={t(`calendar.copies_${state}`)}
    >
      {state === 'usable' && (
        <>
          {offlineReason && <DisabledReason text={offlineReason} />}
          <Button
            compact
            kind="outlined"
            label={t('calendar.removeCopies', values)}
            disabled={Boolean(offlineReason)}
            busy={removeMutation.isPending}
            onPress={removeMutation.mutate}
          />
        </>
      )}
    </ProblemCard>
  );
}

export function OrphansCard({ orphans }: { orphans: OrphanedEvent[] }) {
  const { t } = useTranslation();
  const { calendar } = useRuntime();
  const formatter = useDateFormatter();
  return (
    <ProblemCard
      icon="help-circle-outline"
      title={t('calendar.orphans', { count: orphans.length })}
      text={t('calendar.orphansText')}
    >
      <View className="gap-1 rounded-tile bg-fill px-3 py-2">
        {orphans.map(({ shiftId, title, startsAt }) => (
          <Hint
            key={shiftId}
            icon="calendar-outline"
            tone="text"
            text={joinWithDots(formatter.day(formatter.wall(startsAt).day, 'short'), title)}
          />
        ))}
      </View>
      <Button
        compact
        kind="danger"
        label={t('calendar.remove')}
        onPress={() => calendar.resolveOrphans('remove')}
      />
      <Button
        compact
        kind="outlined"
        label={t('calendar.keep')}
        onPress={() => calendar.resolveOrphans('keep')}
      />
    </ProblemCard>
  );
}
