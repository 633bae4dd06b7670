import { useLinkTo } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNotificationTitle } from '@tanawub/shared/notification-titles';
import {
  getNotificationPath,
  type ActivitySchedule,
  type Notification,
  type NotificationContent,
  type SwapStep,
} from '@tanawub/shared/notifications';
import { useLook } from '@/hooks/look';
import { useGroup } from '@/hooks/members';
import { useMarkRead } from '@/hooks/notifications';
import { useDateFormatter } from '@/hooks/time';
import { groupTitle, joinWithDots } from '@/lib/names';
import { IconTile } from '../ui/avatar';
import type { Tint } from '../ui/chip';
import type { IconName } from '../ui/icon';
import { Passage, Text } from '../ui/text';
import { Touch } from '../ui/touch';
import { ComparisonLine, DetailLine } from './detail-lines';
import { OfferDetails, OwnOfferDetails } from './offer-details';
import { ShiftChangeList } from './shift-change-list';
import { AskSomeoneElseButton, SwapDetails } from './swap-details';

type Tile = [icon: IconName, tint: Tint];

const swapTiles: Record<SwapStep, Tile> = {
  pending: ['swap-horizontal-outline', 'gold'],
  reminder: ['time-outline', 'gold'],
  accepted: ['checkmark-circle-outline', 'green'],
  declined: ['close-circle-outline', 'red'],
  cancelled: ['remove-circle-outline', 'neutral'],
  expired: ['hourglass-outline', 'gold'],
};

function getTile(content: NotificationContent): Tile {
  switch (content.type) {
    case 'swap':
      return swapTiles[content.step];
    case 'offer':
      return ['megaphone-outline', 'green'];
    case 'own_offer':
      return swapTiles[content.event === 'taken' ? 'accepted' : content.event];
    case 'roster':
      return ['calendar-outline', 'gold'];
    case 'group':
      return ['business-outline', 'green'];
    case 'account':
      return [
        'person-outline',
        content.event === 'refused' || content.event === 'suspended' ? 'red' : 'green',
      ];
    case 'card':
      return ['id-card-outline', content.status === 'active' ? 'green' : 'red'];
    case 'activity':
      return ['people-outline', content.after ? 'gold' : 'red'];
  }
}

function RosterDetails({ groupId }: NotificationContent<'roster'>) {
  const group = useGroup(groupId);
  return group ? <DetailLine>{groupTitle(group)}</DetailLine> : null;
}

function ActivityDetails({ before, after }: NotificationContent<'activity'>) {
  const formatter = useDateFormatter();
  const formatStart = ({ date, time }: ActivitySchedule) =>
    joinWithDots(formatter.day(date, 'short'), time);
  return (
    <>
      <ComparisonLine before={formatStart(before)} after={formatStart(after ?? before)} />
      <ComparisonLine before={before.place} after={(after ?? before).place} />
    </>
  );
}

function CardDetails({ validUntil, rejectReason }: NotificationContent<'card'>) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  if (rejectReason)
    return (
      <Passage variant="small" tone="muted">
        {rejectReason}
      </Passage>
    );
  if (!validUntil) return null;
  return (
    <DetailLine>
      {t('notifications.cardValidUntil', { day: formatter.day(validUntil, 'longDate') })}
    </DetailLine>
  );
}

function renderDetails(content: NotificationContent): ReactElement | null {
  switch (content.type) {
    case 'swap':
      return <SwapDetails content={content} />;
    case 'offer':
      return <OfferDetails {...content} />;
    case 'own_offer':
      return <OwnOfferDetails {...content} />;
    case 'group':
      return (
        <ComparisonLine before={groupTitle(content.before)} after={groupTitle(content.after)} />
      );
    case 'card':
      return <CardDetails {...content} />;
    case 'activity':
      return <ActivityDetails {...content} />;
    case 'roster':
      return <RosterDetails {...content} />;
    case 'account':
      return null;
  }
}

export function NotificationRow({ notification }: { notification: Notification }) {
  const { t } = useTranslation();
  const { locale } = useLook();
  const formatter = useDateFormatter();
  const linkTo = useLinkTo();
  const markRead = useMarkRead();
  const isUnread = !notification.readAt;
  const [icon, tint] = getTile(notification);
  const title =
    notification.type === 'roster'
      ? t('notifications.shiftChanges', { count: notification.changes.length })
      : formatNotificationTitle(notification, locale);

  function markOpened() {
    if (isUnread) markRead({ ids: [notification.id] });
  }

  function openSubject() {
    markOpened();
    linkTo(getNotificationPath(notification));
  }

  return (
    <View testID="notification">
      <Touch
        onPress={openSubject}
        className={clsx('flex-row gap-3 pe-3 ps-4 pt-3', notification.type !== 'roster' && 'pb-3')}
      >
        <IconTile icon={icon} tint={isUnread ? tint : 'neutral'} />
        <View className="flex-1 justify-center">
          <View className="flex-row items-start gap-2">
            <Text weight={isUnread ? 'bold' : 'medium'} className="flex-1">
              {title}
            </Text>
            <View className="min-h-[22px] flex-row items-center gap-1.5">
              <Text variant="caption" tone="muted" direction="ltr">
                {formatter.wall(notification.createdAt).time}
              </Text>
              {isUnread && (
                <View
                  role="img"
                  aria-label={t('notifications.unread')}
                  className="h-2 w-2 rounded-full bg-primary-text"
                />
              )}
            </View>
          </View>
          {renderDetails(notification)}
        </View>
      </Touch>
      {notification.type === 'roster' && (
        <View className="me-3 ms-16">
          <ShiftChangeList
            key={notification.id}
            changes={notification.changes}
            onOpen={markOpened}
          />
        </View>
      )}
      {notification.type === 'swap' && (
        <View className="me-3 ms-16">
          <AskSomeoneElseButton content={notification} onOpen={markOpened} />
        </View>
      )}
    </View>
  );
}
