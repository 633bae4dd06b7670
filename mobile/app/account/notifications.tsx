import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupBy } from '@tanawub/shared/collections';
import type { Notification } from '@tanawub/shared/notifications';
import { plusDays } from '@tanawub/shared/time';
import { NotificationRow } from '@/components/notifications/notification-row';
import { LinkButton } from '@/components/ui/button';
import { LineList, linesOf } from '@/components/ui/list';
import { StackPage } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useInbox, useMarkRead, useUnreadCount } from '@/hooks/notifications';
import { useRefreshOnFocus } from '@/hooks/server';
import { useDateFormatter, useToday } from '@/hooks/time';

/** The first day's heading, with "Mark all read". What arrives after `newest` stays unread. */
function FirstHeading({ title, newest }: { title: string; newest: Notification }) {
  const { t } = useTranslation();
  const markRead = useMarkRead();
  const unreadCount = useUnreadCount();
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="pt-1">
        <Section first title={title} />
      </View>
      {unreadCount > 0 && (
        <LinkButton
          icon="checkmark-done"
          label={t('notifications.markAllRead')}
          onPress={() => markRead({ throughId: newest.id, createdAt: newest.createdAt })}
        />
      )}
    </View>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const today = useToday();
  const inbox = useInbox();
  useRefreshOnFocus('notifications');

  function formatHeading(day: string): string {
    if (day === today) return t('common.today');
    return day === plusDays(today, -1)
      ? t('notifications.yesterday')
      : formatter.day(day, 'heading');
  }

  function buildLines(notifications: Notification[]) {
    const days = groupBy(notifications, ({ createdAt }) => formatter.wall(createdAt).day);
    return [...days].flatMap(([day, items], index) =>
      linesOf({
        id: day,
        kind: 'notification',
        items,
        heading: () =>
          index === 0 ? (
            <FirstHeading title={formatHeading(day)} newest={items[0]} />
          ) : (
            <Section title={formatHeading(day)} />
          ),
        draw: (notification) => <NotificationRow notification={notification} />,
      }),
    );
  }

  const empty = (
    <EmptyState
      icon="notifications-outline"
      title={t('notifications.empty')}
      text={t('notifications.emptyText')}
    />
  );
  return (
    <StackPage title={t('notifications.title')}>
      <Loaded query={inbox}>
        {(notifications) => (
          <LineList
            items={buildLines(notifications)}
            empty={empty}
            onRefresh={inbox.refetch}
            onEndReached={inbox.loadMore}
          />
        )}
      </Loaded>
    </StackPage>
  );
}
