import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Reader } from '@/components/documents/reader';
import { Notice } from '@/components/ui/notice';
import { StackPage } from '@/components/ui/page';
import { Bar, percent } from '@/components/ui/progress';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useDownload } from '@/hooks/documents';
import { useRuntime } from '@/hooks/runtime';
import type { ScreenProps } from '@/lib/routes';

/** Shows the phone's copy at once, even an older one. Without a copy it downloads first. */
export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const { t } = useTranslation();
  const { document } = route.params;
  const { downloads } = useRuntime();
  const { copy, state, share } = useDownload(document);
  const download = () => void downloads.download(document);

  useEffect(() => {
    if (!downloads.saved.getState()[document.id]) void downloads.download(document);
  }, [downloads, document]);

  return (
    <StackPage title={document.title}>
      {state === 'running' && (
        <View className="gap-1.5 px-4 py-3">
          <Text variant="small" tone="muted">
            {t('documents.running', { percent: percent(share) })}
          </Text>
          <Bar share={share} />
        </View>
      )}
      {copy && (state === 'outdated' || state === 'failed') && (
        <Notice
          icon="sync-circle"
          text={t(`documents.${state}`)}
          onPress={download}
          className="mx-4 mb-2"
        />
      )}
      {copy && (
        <Reader
          key={copy.downloadedAt}
          title={document.title}
          copy={copy}
          onDownloadAgain={download}
        />
      )}
      {!copy && state === 'failed' && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('common.notLoaded')}
          text={t('common.needsNetwork')}
          action={{ label: t('common.retry'), onPress: download }}
        />
      )}
    </StackPage>
  );
}
