import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSwapDraft, type SwapDraft } from '@/hooks/swap-draft';
import type { Routes } from '@/lib/routes';
import { StackPage } from '../ui/page';
import { EmptyState, Loaded } from '../ui/states';

interface Props {
  params: Routes['RequestSwap'];
  children: (draft: SwapDraft) => ReactElement;
}

/** Renders the page that `children` returns, or one that says why the shift is unavailable. */
export function DraftLoader({ params, children }: Props) {
  const { t } = useTranslation();
  const query = useSwapDraft(params);
  if (query.data) return children(query.data);
  return (
    <StackPage modal title={t('swaps.request')}>
      <Loaded query={query}>
        {() => <EmptyState icon="calendar-outline" title={t('roster.gone')} />}
      </Loaded>
    </StackPage>
  );
}
