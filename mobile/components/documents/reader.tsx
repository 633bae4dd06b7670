import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useViewer } from '@/hooks/documents';
import { useRuntime } from '@/hooks/runtime';
import type { LocalDownload } from '@/lib/offline/downloads';
import { IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { Spinner } from '../ui/spinner';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/text';
import { Counter, SearchField } from '../ui/text-field';

const ZOOM_STEP = 1.4;

interface Props {
  title: string;
  copy: LocalDownload;
  onDownloadAgain: () => void;
}

/** A downloaded document, with search above it and zoom below. */
export function Reader({ title, copy, onDownloadAgain }: Props) {
  const { t } = useTranslation();
  const { DocumentViewer } = useRuntime().ports;
  const { handle, state, send, onMessage } = useViewer(copy);
  const [query, setQuery] = useState('');
  const { phase, page, pages, matches } = state;

  if (phase === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tint="red"
        title={t('documents.unreadable')}
        action={{ label: t('documents.again'), onPress: onDownloadAgain }}
      />
    );
  }

  function search(typed: string) {
    setQuery(typed);
    send({ type: 'find', query: typed.trim() });
  }
  const step = (to: 'next' | 'previous') => () =>
    send({ type: 'find', query: query.trim(), step: to });

  return (
    <>
      {pages !== undefined && (
        <Card className="mx-4 mb-2 flex-row items-center">
          <View className="flex-1">
            <SearchField label={t('documents.search')} value={query} onChange={search} />
          </View>
          {query !== '' && matches && (
            <>
              <Counter length={matches.current} max={matches.total} />
              <IconButton
                icon="chevron-up"
                label={t('documents.previousMatch')}
                onPress={step('previous')}
              />
              <IconButton
                icon="chevron-down"
                label={t('documents.nextMatch')}
                onPress={step('next')}
              />
            </>
          )}
        </Card>
      )}
      <View className="flex-1 border-y border-border bg-fill">
        <DocumentViewer ref={handle} title={title} onMessage={onMessage} />
      </View>
      <View className="flex-row items-center justify-between px-2 py-1">
        <IconButton
          icon="remove-circle-outline"
          label={t('documents.zoomOut')}
          onPress={() => send({ type: 'zoom', factor: 1 / ZOOM_STEP })}
        />
        {phase !== 'shown' && <Spinner />}
        {pages !== undefined && (
          <Text variant="small" weight="medium" tone="muted">
            {t('documents.page', { page: String(page), pages: String(pages) })}
          </Text>
        )}
        <IconButton
          icon="add-circle-outline"
          label={t('documents.zoomIn')}
          onPress={() => send({ type: 'zoom', factor: ZOOM_STEP })}
        />
      </View>
    </>
  );
}
