import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useOffline } from '@/hooks/runtime';
import { NetworkError } from '@/lib/api/client';
import { Notice } from '../ui/notice';

/**
 * Warns that the last request for a cached roster failed. The connection banner cannot, because the
 * next successful response of any route clears it.
 */
export function StaleRosterNotice({
  query,
  className,
}: {
  query: UseQueryResult;
  className?: string;
}) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const { data, error, refetch } = query;
  const isReconnecting = error instanceof NetworkError && query.isFetching;
  if (!data || !error || isOffline || isReconnecting) return null;
  return <Notice icon="warning" text={t('roster.stale')} onPress={refetch} className={className} />;
}
