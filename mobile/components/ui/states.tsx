import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isApiError } from '@tanawub/shared/api-errors';
import { useOffline } from '@/hooks/runtime';
import { formatError } from '@/lib/i18n';
import { Button, type ButtonProps } from './button';
import { RowCard } from './card';
import { tints, type Tint } from './chip';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyProps {
  icon: IconName;
  tint?: Tint;
  title: string;
  text?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function EmptyState({ icon, tint = 'green', title, text, action }: EmptyProps) {
  const [background, tone] = tints[tint];
  return (
    <View className="items-center gap-2 px-6 py-10">
      <View
        className={`mb-2 h-[72px] w-[72px] items-center justify-center rounded-full ${background}`}
      >
        <Icon name={icon} size={32} tone={tone} />
      </View>
      <Text variant="headline" align="center">
        {title}
      </Text>
      {text ? (
        <Text tone="muted" align="center">
          {text}
        </Text>
      ) : null}
      {action && <Button {...action} kind="soft" className="mt-3 min-w-40" />}
    </View>
  );
}

export function Skeleton({ className }: { className?: string }) {
  const { t } = useTranslation();
  return (
    <RowCard role="progressbar" aria-label={t('common.loading')} className={className}>
      {['w-3/5', 'w-2/5', 'w-1/2', 'w-2/3'].map((width) => (
        <View key={width} className="h-16 flex-row items-center gap-3 px-4">
          <View className="h-9 w-9 rounded-full bg-fill" />
          <View className="flex-1 gap-2">
            <View className={`h-3 rounded-chip bg-fill ${width}`} />
            <View className="h-2.5 w-1/4 rounded-chip bg-fill" />
          </View>
        </View>
      ))}
    </RowCard>
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  /** Places the skeleton, by default within the page's gutter. */
  className?: string;
  children: (data: Data) => ReactNode;
}

/** Draws what the phone has of a read, however old. Only with nothing does it show why. */
export function Loaded<Data>({ query, className = 'mx-4', children }: LoadedProps<Data>) {
  const { t } = useTranslation();
  const offline = useOffline();
  if (query.data !== undefined) return children(query.data);
  if (!query.error && !offline) return <Skeleton className={className} />;

  const action = { label: t('common.retry'), onPress: query.refetch };
  return offline && !isApiError(query.error, 'update_required') ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.notLoaded')}
      text={t('common.notLoadedText')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      text={formatError(query.error)}
      action={action}
    />
  );
}
