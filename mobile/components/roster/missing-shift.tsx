import { useTranslation } from 'react-i18next';
import { hoursText } from '@tanawub/shared/shift-rules';
import { leftToRight } from '@tanawub/shared/spelling';
import { useNote } from '@/hooks/roster';
import { useDateFormatter } from '@/hooks/time';
import { joinWithDots } from '@/lib/names';
import { Notice } from '../ui/notice';
import { LargeTitle } from '../ui/page';

/** Describes a shift that the roster does not have, from what its note remembers of it. */
export function MissingShift({ shiftId }: { shiftId: string }) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const shift = useNote(shiftId)?.shift;
  return (
    <>
      {shift && (
        <LargeTitle
          title={formatter.day(shift.date, 'heading')}
          subtitle={joinWithDots(leftToRight(hoursText(shift)), shift.location)}
        />
      )}
      <Notice text={t(shift?.cancelled ? 'roster.cancelledWithNote' : 'roster.gone')} />
    </>
  );
}
