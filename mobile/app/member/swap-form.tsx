import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ColleagueChoice } from '@/components/swaps/colleague-choice';
import { DraftLoader } from '@/components/swaps/draft-loader';
import { GivenShiftCard } from '@/components/swaps/exchange';
import { RequestForm, RequestSummary } from '@/components/swaps/request-form';
import { ShiftChoice } from '@/components/swaps/shift-choice';
import { LinkButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import type { SwapDraft } from '@/hooks/swap-draft';
import { useNow } from '@/hooks/time';
import type { Routes, ScreenProps } from '@/lib/routes';
import { listSwappableShifts } from '@/lib/swaps';

type Selection = Pick<Routes['SwapForm'], 'memberId' | 'returnShiftId'>;

function SwapForm({ draft, initialSelection }: { draft: SwapDraft; initialSelection: Selection }) {
  const { t } = useTranslation();
  const { roster, shift, previousSwap } = draft;
  const now = useNow();
  const [{ memberId, returnShiftId }, setSelection] = useState(initialSelection);
  const [isEditing, setIsEditing] = useState(false);

  const colleague = draft.colleagues.find(({ id }) => id === memberId);
  const returnShifts = colleague
    ? listSwappableShifts(roster, { giverId: colleague.id, takerId: shift.assigneeId }, now)
    : [];
  const takes = returnShifts.find(({ id }) => id === returnShiftId) ?? null;
  const isReturnShiftGone = returnShiftId !== undefined && !takes;
  const terms = colleague && { colleague, gives: shift, takes };

  function getBlockedReason() {
    if (draft.blockedReason) return draft.blockedReason;
    if (!colleague) return t('swaps.chooseColleague');
    return isReturnShiftGone ? t('swaps.returnIsGone') : undefined;
  }

  function updateSelection(selection: Selection) {
    setSelection(selection);
    setIsEditing(true);
  }

  return (
    <RequestForm
      roster={roster}
      terms={terms}
      previousSwap={previousSwap}
      blockedReason={getBlockedReason()}
    >
      {previousSwap?.status === 'pending' && (
        <Notice
          tint="neutral"
          icon="information-circle-outline"
          text={t('swaps.replacesRequest', { name: previousSwap.toName })}
          className="mb-3"
        />
      )}
      {terms && !isEditing && !isReturnShiftGone ? (
        <RequestSummary
          roster={roster}
          terms={terms}
          action={<LinkButton label={t('swaps.change')} onPress={() => setIsEditing(true)} />}
        />
      ) : (
        <>
          <GivenShiftCard shift={shift} />
          <ColleagueChoice
            draft={draft}
            selected={colleague}
            onSelect={(id) => updateSelection({ memberId: id })}
          />
          {colleague && (
            <Section title={t('swaps.returnShift')} aside={t('common.optional')}>
              <ShiftChoice
                isOptional
                shifts={returnShifts}
                heldShiftIds={roster.heldShiftIds}
                value={returnShiftId}
                onChange={(id) => updateSelection({ memberId, returnShiftId: id })}
              />
            </Section>
          )}
        </>
      )}
    </RequestForm>
  );
}

/** Opens as a confirmation if its params name a colleague, and as a choice otherwise. */
export function SwapFormScreen({ route: { params } }: ScreenProps<'SwapForm'>) {
  return (
    <DraftLoader params={params}>
      {(draft) => <SwapForm draft={draft} initialSelection={params} />}
    </DraftLoader>
  );
}
