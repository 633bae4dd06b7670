import { useTranslation } from 'react-i18next';
import type { ImportBatch } from '@tanawub/shared/imports';
import { useBatchSummary } from '@/hooks/import-text';
import { usePastImports } from '@/hooks/imports';
import { useGroup } from '@/hooks/members';
import { useDateFormatter, useToday } from '@/hooks/time';
import { joinWithDots, groupTitle } from '@/lib/names';
import { RowCard } from '../ui/card';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { Loaded } from '../ui/states';
import { Text } from '../ui/text';

function BatchRow({ batch }: { batch: ImportBatch }) {
  const when = useDateFormatter().moment(batch.createdAt, useToday());
  const group = groupTitle(useGroup(batch.groupId));
  const formatSummary = useBatchSummary();
  return (
    <Row title={batch.fileName} detail={`${joinWithDots(group, when)}\n${formatSummary(batch)}`} />
  );
}

export function PastImports() {
  const { t } = useTranslation();
  return (
    <Section title={t('imports.past')}>
      <Loaded query={usePastImports()} className="">
        {(batches) =>
          batches.length === 0 ? (
            <Text tone="muted">{t('imports.noPast')}</Text>
          ) : (
            <RowCard>
              {batches.map((batch) => (
                <BatchRow key={batch.id} batch={batch} />
              ))}
            </RowCard>
          )
        }
      </Loaded>
    </Section>
  );
}
