import { useTranslation } from 'react-i18next';
import { isApiError } from '@tanawub/shared/api-errors';
import type { ImportPreview } from '@tanawub/shared/imports';
import type { ImportSession } from '@/hooks/imports';
import { useGroup } from '@/hooks/members';
import { formatError } from '@/lib/i18n';
import { groupTitle, joinWithDots } from '@/lib/names';
import { Button } from '../ui/button';
import { Hint, Notice } from '../ui/notice';
import { Scroll } from '../ui/page';
import { Section } from '../ui/section';
import { Skeleton } from '../ui/states';
import { LayoutChoice } from './layout-choice';
import { LockedSource } from './locked-source';
import { SampleTable } from './sample-table';
import { SourceCard, type Selection } from './source-card';

interface Props {
  session: ImportSession;
  preview?: ImportPreview;
  selection: Selection;
}

export function FileStep({ session, preview, selection }: Props) {
  const { t } = useTranslation();
  const { hasChoices, groupId, query } = session;
  const source = preview?.source;
  const suggestedGroup = useGroup(preview?.suggestedGroupId);

  return (
    <Scroll>
      {/* Reading the file again discards the choices, so that needs a confirmation first. */}
      {hasChoices ? (
        <LockedSource
          fileName={selection.file?.name ?? ''}
          groupId={groupId}
          onUnlock={session.clearChoices}
        />
      ) : (
        <SourceCard selection={selection} source={source} />
      )}
      {suggestedGroup && !hasChoices && (
        <Notice
          text={t('imports.otherGroupFile', {
            group: joinWithDots(groupTitle(suggestedGroup), suggestedGroup.hospital),
          })}
          onPress={() => selection.onGroupChange(suggestedGroup.id)}
          className="mt-3"
        />
      )}
      {!preview && !query.error && <Skeleton className="mt-4" />}
      {query.error && <Notice tint="red" text={formatError(query.error)} className="mt-4" />}
      {query.error && !isApiError(query.error) && (
        <Button kind="soft" label={t('common.retry')} onPress={query.refetch} className="mt-3" />
      )}
      {source && (
        <Section title={t('imports.howRead')}>
          <SampleTable preview={preview} layout={source.layout} />
          {source.ignored.length > 0 && (
            <Hint
              text={t('imports.ignored', { texts: joinWithDots(...source.ignored) })}
              className="pt-2"
            />
          )}
        </Section>
      )}
      {source && source.layouts.length > 1 && !hasChoices && (
        <Section title={t('imports.layout')} aside={t('imports.otherLayout')}>
          <LayoutChoice
            source={source}
            onChange={(layout) => selection.onOptionsChange({ layout })}
          />
        </Section>
      )}
    </Scroll>
  );
}
