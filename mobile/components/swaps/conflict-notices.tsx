import { useConflictWarnings, type ExchangeSide } from '@/hooks/schedule-conflicts';
import { Notice } from '../ui/notice';

/** Warns of an overlap or a short rest that an exchange would give either person. */
export function ConflictNotices({ side }: { side: ExchangeSide }) {
  return useConflictWarnings(side)?.map((text) => <Notice key={text} icon="warning" text={text} />);
}
