import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupBy } from '@tanawub/shared/collections';
import type { GroupDocument } from '@tanawub/shared/documents';
import { plainText } from '@tanawub/shared/spelling';
import type { Tone } from '@/constants/palette';
import { useDocuments, useDownload, type DownloadState } from '@/hooks/documents';
import { useLook } from '@/hooks/look';
import { useRuntime } from '@/hooks/runtime';
import { useRefreshOnFocus } from '@/hooks/server';
import { embedText } from '@/lib/text-direction';
import { IconTile } from '../ui/avatar';
import { Stripe } from '../ui/card';
import { Icon, type IconName } from '../ui/icon';
import { LineList, linesOf } from '../ui/list';
import { percent, Ring } from '../ui/progress';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { ConfirmSheet } from '../ui/sheet';
import { EmptyState, Loaded } from '../ui/states';
import { blockSecondTap } from '../ui/tap-shield';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';

const appearances = {
  absent: { icon: 'arrow-down-circle-outline', tone: 'muted', action: 'download' },
  running: { icon: 'stop', tone: 'primaryText', action: 'cancel' },
  failed: { icon: 'refresh', tone: 'danger', action: 'retry' },
  current: { icon: 'checkmark-circle', tone: 'primaryText', action: 'remove' },
  outdated: { icon: 'sync-circle', tone: 'accentText', action: 'update' },
  updateFailed: { icon: 'refresh', tone: 'accentText', action: 'retry' },
} as const satisfies Record<DownloadState, { icon: IconName; tone: Tone; action: string }>;

function useFileSize(bytes: number): string {
  const { t } = useTranslation();
  const separator = useLook().locale === 'fr' ? ',' : '.';
  return bytes < 1e6
    ? t('documents.kilobytes', { size: String(Math.ceil(bytes / 1e3)) })
    : t('documents.megabytes', { size: (bytes / 1e6).toFixed(1).replace('.', separator) });
}

function DocumentRow({ document, onRemove }: { document: GroupDocument; onRemove: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { downloads } = useRuntime();
  const { direction } = useLook();
  const { copy, state, progress } = useDownload(document);
  const { icon, tone, action } = appearances[state];

  function runAction() {
    // Download becomes Cancel, and Cancel becomes Download.
    blockSecondTap();
    if (action === 'remove') onRemove();
    else if (action === 'cancel') downloads.cancel(document.id);
    else void downloads.download(document.id);
  }

  return (
    <View testID="document" className="min-h-[62px] flex-row items-center pe-1">
      <Row
        title={embedText(document.title, direction)}
        detail={
          <>
            {`${useFileSize(document.sizeBytes)} · `}
            <Text variant="small" tone={tone}>
              {t(`documents.${state}`, { percent: percent(progress) })}
            </Text>
          </>
        }
        leading={
          <IconTile
            icon={document.mime === 'image/jpeg' ? 'image-outline' : 'document-text-outline'}
            tint={copy ? 'green' : 'neutral'}
          />
        }
        onPress={() => navigation.navigate('Document', { documentId: document.id })}
        className="-me-3 flex-1"
      />
      <Touch
        feel="button"
        aria-label={t(`documents.${action}`)}
        onPress={runAction}
        className="h-11 w-11 items-center justify-center"
      >
        {state === 'running' ? (
          <Ring share={progress} size={24} stroke={3} tone={tone} track="border">
            <Icon name={icon} size={10} tone={tone} />
          </Ring>
        ) : (
          <Icon name={icon} size={24} tone={tone} />
        )}
      </Touch>
      {(state === 'outdated' || state === 'updateFailed') && <Stripe kind="waiting" />}
    </View>
  );
}

export function DocumentList() {
  const { t } = useTranslation();
  const { downloads } = useRuntime();
  const query = useDocuments();
  const [removing, setRemoving] = useState<GroupDocument>();
  useRefreshOnFocus('documents');

  const getLines = (documents: GroupDocument[]) =>
    [...groupBy(documents, ({ folder }) => plainText(folder))].flatMap(([id, items], index) =>
      linesOf({
        id,
        kind: 'document',
        items,
        heading: () => (
          <Section
            first={index === 0}
            title={items[0].folder}
            aside={t('documents.count', { count: items.length })}
          />
        ),
        draw: (document) => (
          <DocumentRow document={document} onRemove={() => setRemoving(document)} />
        ),
      }),
    );

  const empty = (
    <EmptyState
      icon="folder-open-outline"
      title={t('documents.none')}
      text={t('documents.noneText')}
    />
  );
  return (
    <>
      <Loaded query={query}>
        {(documents) => (
          <LineList items={getLines(documents)} empty={empty} onRefresh={query.refetch} />
        )}
      </Loaded>
      {removing && (
        <ConfirmSheet
          title={removing.title}
          text={t('documents.removeText')}
          actions={[
            {
              label: t('documents.remove'),
              kind: 'danger',
              onPress: () => downloads.remove(removing.id),
            },
          ]}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
