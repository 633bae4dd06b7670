import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GroupDocument } from '@tanawub/shared/documents';
import { Reader } from '@/components/documents/reader';
import { Notice } from '@/components/ui/notice';
import { StackPage } from '@/components/ui/page';
import { Bar, percent } from '@/components/ui/progress';
import { EmptyState, Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useDocument, useDownload } from '@/hooks/documents';
import { useLook } from '@/hooks/look';
import { useOffline, useRuntime } from '@/hooks/runtime';
import { useRefreshOnFocus } from '@/hooks/server';
import type { LocalDownload } from '@/lib/offline/downloads';
import type { ScreenProps } from '@/lib/routes';
import { embedText } from '@/lib/text-direction';

function LocalReader({ title, copy }: { title: string; copy: LocalDownload }) {
  const { downloads, ports } = useRuntime();
  const { documentId, localPath } = copy;
  const saveLastPage = useCallback(
    (page: number) => downloads.setLastPage(documentId, page),
    [downloads, documentId],
  );
  return (
    <Reader
      title={title}
      readBase64={() => ports.files.readBase64(localPath)}
      initialPage={downloads.getLastPage(documentId)}
      onPageChange={saveLastPage}
      onDownloadAgain={() => downloads.download(documentId)}
    />
  );
}

/** Shows the phone's copy at once, even an older one. Without a copy it downloads first. */
function DocumentContent({ document }: { document: GroupDocument }) {
  const { t } = useTranslation();
  const { downloads } = useRuntime();
  const isOffline = useOffline();
  const { copy, state, progress } = useDownload(document);
  const { id } = document;
  const startDownload = () => void downloads.download(id);

  useEffect(() => {
    if (!isOffline && !downloads.saved.getState()[id]) void downloads.download(id);
  }, [downloads, id, isOffline]);

  if (!copy && state !== 'running' && (isOffline || state === 'failed')) {
    return (
      <EmptyState
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={t('common.notLoaded')}
        text={t(isOffline ? 'common.notLoadedText' : 'documents.interrupted')}
        action={{ label: t('common.retry'), onPress: startDownload }}
      />
    );
  }

  return (
    <>
      {state === 'running' && (
        <View className="gap-1.5 px-4 py-3">
          <Text variant="small" tone="muted">
            {t('documents.running', { percent: percent(progress) })}
          </Text>
          <Bar share={progress} />
        </View>
      )}
      {(state === 'outdated' || state === 'updateFailed' || state === 'failed') && (
        <Notice
          icon="sync-circle"
          text={t(`documents.${state}`)}
          onPress={startDownload}
          className="mx-4 mb-2"
        />
      )}
      {copy && <LocalReader key={copy.downloadedAt} title={document.title} copy={copy} />}
    </>
  );
}

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const { t } = useTranslation();
  const { direction } = useLook();
  const query = useDocument(route.params.documentId);
  useRefreshOnFocus('documents');
  return (
    <StackPage title={query.data ? embedText(query.data.title, direction) : t('documents.one')}>
      <Loaded query={query}>
        {(document) =>
          document ? (
            <DocumentContent document={document} />
          ) : (
            <EmptyState icon="folder-open-outline" title={t('documents.gone')} />
          )
        }
      </Loaded>
    </StackPage>
  );
}
