import { useTranslation } from 'react-i18next';
import type { ScheduleConflict } from '@tanawub/shared/shift-rules';
import type { SwapSide } from '@tanawub/shared/swaps';
import { useRoster } from '@/hooks/roster';
import { useMember } from '@/hooks/runtime';
import { useDateFormatter } from '@/hooks/time';
import { strainsOf } from '@/lib/swaps';
import { Notice } from '../ui/notice';

/** Warns of an overlap or a short rest that an exchange would give either person. */
export function ConflictNotices({ side }: { side: SwapSide }) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const member = useMember();
  const { data: roster } = useRoster();
  if (!member || !roster) return null;
  const { mine, theirs } = strainsOf(roster, member.memberId, side);

  function sentence(whose: 'my' | 'their', strain: ScheduleConflict) {
    const name = side.otherName;
    if (strain.kind === 'overlap') return t(`swaps.${whose}Overlap`, { name });
    if (strain.rest === 0) return t(`swaps.${whose}NoRest`, { name });
    return t(`swaps.${whose}ShortRest`, { name, length: words.length(strain.rest) });
  }

  return (
    <>
      {mine && <Notice icon="warning" text={sentence('my', mine)} />}
      {theirs && <Notice icon="warning" text={sentence('their', theirs)} />}
    </>
  );
}
