import { useTranslation } from 'react-i18next';
import type { ScheduleConflict } from '@tanawub/shared/shift-rules';
import type { SwapSide } from '@tanawub/shared/swaps';
import { useRosterFinder } from '@/hooks/rotation';
import { useMember } from '@/hooks/runtime';
import { useDateFormatter } from '@/hooks/time';
import { getMemberConflict } from '@/lib/swaps';
import { Notice } from '../ui/notice';

/** Warns of an overlap or a short rest that an exchange would give either person. */
export function ConflictNotices({ side }: { side: Omit<SwapSide, 'incoming'> }) {
  const { gives, takes, otherName: name, otherMemberId } = side;
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const member = useMember();
  const findRoster = useRosterFinder();
  const shift = gives ?? takes;
  const roster = shift && findRoster(shift.id);
  if (!member || !roster) return null;

  function renderNotice(whose: 'my' | 'their', conflict: ScheduleConflict | undefined) {
    return conflict && <Notice icon="warning" text={formatConflict(whose, conflict)} />;
  }

  function formatConflict(whose: 'my' | 'their', conflict: ScheduleConflict) {
    if (conflict.kind === 'overlap') return t(`swaps.${whose}Overlap`, { name });
    if (conflict.rest === 0) return t(`swaps.${whose}NoRest`, { name });
    return t(`swaps.${whose}ShortRest`, { name, length: formatter.length(conflict.rest) });
  }

  return (
    <>
      {renderNotice('my', getMemberConflict(roster, member.memberId, takes, gives))}
      {renderNotice('their', getMemberConflict(roster, otherMemberId, gives, takes))}
    </>
  );
}
