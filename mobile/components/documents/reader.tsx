import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '@/hooks/runtime';
import { useViewer } from '@/hooks/viewer';
import type { FindDirection, ViewerState } from '@/viewer/messages';
import { IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { Hint } from '../ui/notice';
import { Spinner } from '../ui/spinner';
import { EmptyState } from '../ui/states';
import { Counter, SearchField } from '../ui/text-field';
import { PageSelector } from './page-selector';

const ZOOM_STEP = 1.4;

interface SearchBarProps extends Pick<ViewerState, 'matches'> {
  onFind: (query: string, direction?: FindDirection) => void;
}

function SearchBar({ matches, onFind }: SearchBarProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function changeQuery(input: string) {
    setQuery(input);
    onFind(input);
  }

  return (
    <>
      <View className="flex-1">
        <SearchField label={t('documents.search')} value={query} onChange={changeQuery} />
      </View>
      {query !== '' && matches && (
        <>
          <Counter length={matches.current} max={matches.total} />
          <IconButton
            icon="chevron-up"
            label={t('documents.previousMatch')}
            onPress={() => onFind(query, 'previous')}
          />
          <IconButton
            icon="chevron-down"
            label={t('documents.nextMatch')}
            onPress={() => onFind(query, 'next')}
          />
        </>
      )}
    </>
  );
}

interface Props {
  title: string;
  /** Returns the PDF or JPEG to show. */
  readBase64: () => Promise<string>;
  initialPage?: number;
  onPageChange?: (page: number) => void;
  onDownloadAgain?: () => void;
}

/** A document, with search above it, and the page and zoom controls below. */
export function Reader({
  title,
  readBase64,
  initialPage = 1,
  onPageChange,
  onDownloadAgain,
}: Props) {
  const { t } = useTranslation();
  const { DocumentViewer } = useRuntime().ports;
  const { handle, state, send, onMessage, restart } = useViewer(readBase64, initialPage);
  const { phase, page, pageCount, hasText = true, matches } = state;

  useEffect(() => {
    if (page !== undefined) onPageChange?.(page);
  }, [page, onPageChange]);

  if (phase === 'unsupported') {
    return (
      <EmptyState
        icon="phone-portrait-outline"
        tint="gold"
        title={t('documents.unsupported')}
        text={t('documents.unsupportedText')}
        action={{ label: t('common.retry'), onPress: restart }}
      />
    );
  }
  if (phase === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tint="red"
        title={t('documents.unreadable')}
        action={onDownloadAgain && { label: t('documents.again'), onPress: onDownloadAgain }}
      />
    );
  }

  return (
    <>
      {pageCount !== undefined && (
        <Card className="mx-4 mb-2 flex-row items-center">
          {hasText ? (
            <SearchBar
              matches={matches}
              onFind={(query, direction) => send({ type: 'find', query, direction })}
            />
          ) : (
            <Hint text={t('documents.noText')} className="min-h-12 px-4 py-1" />
          )}
        </Card>
      )}
      <View className="flex-1 border-y border-border bg-fill">
        <DocumentViewer ref={handle} title={title} onMessage={onMessage} />
      </View>
      <View className="flex-row items-center py-1.5 pe-1.5 ps-4">
        <View className="flex-1 flex-row">
          {phase !== 'shown' && <Spinner />}
          {page !== undefined && pageCount !== undefined && (
            <PageSelector
              page={page}
              pageCount={pageCount}
              onSelect={(selectedPage) => send({ type: 'goToPage', page: selectedPage })}
            />
          )}
        </View>
        <IconButton
          icon="remove-circle-outline"
          label={t('documents.zoomOut')}
          onPress={() => send({ type: 'zoom', factor: 1 / ZOOM_STEP })}
        />
        <IconButton
          icon="add-circle-outline"
          label={t('documents.zoomIn')}
          onPress={() => send({ type: 'zoom', factor: ZOOM_STEP })}
        />
        <IconButton
          icon="scan-outline"
          label={t('documents.fitWidth')}
          onPress={() => send({ type: 'fitWidth' })}
        />
      </View>
    </>
  );
}
