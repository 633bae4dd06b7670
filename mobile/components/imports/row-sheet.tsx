import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PreviewRow, RowChoice } from '@tanawub/shared/imports';
import type { ImportSession } from '@/hooks/imports';
import { createRowChoices } from '@/lib/imports/choices';
import { MemberPicker } from '../members/member-picker';
import { IconTile } from '../ui/avatar';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { LinkRow } from '../ui/row';
import { ValuesSheet, type RowValues } from './values-sheet';

interface Props {
  session: ImportSession;
  row: PreviewRow;
  onClose: () => void;
}

/** Corrects, reassigns or skips one row. */
export function RowSheet({ session, row, onClose }: Props) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const isSkipped = row.outcome === 'skipped';

  function submitChoice(choice: RowChoice) {
    onClose();
    session.addAnswer(createRowChoices([row], choice));
  }

  function saveValues({ date, start, end, location }: RowValues) {
    submitChoice({
      skip: false,
      ...(date !== row.date && { date }),
      ...((start !== row.start || end !== row.end || row.hoursKey !== undefined) && { start, end }),
      ...(location !== row.location && { location }),
    });
  }

  return (
    <ValuesSheet
      rows={[row]}
      fields={['date', 'start', 'end', 'location']}
      onSave={saveValues}
      onClose={onClose}
      header={
        <Card>
          <LinkRow
            title={
              session.members.get(row.memberId ?? '')?.fullName ??
              (row.memberName || t('imports.emptyCell'))
            }
            leading={<IconTile icon="person-outline" />}
            onPress={() => setIsPicking(true)}
          />
        </Card>
      }
    >
      {!isSkipped && (
        <Button
          kind="outlined"
          label={t('imports.skip', { count: 1 })}
          onPress={() => submitChoice({ skip: true })}
        />
      )}
      {isPicking && (
        <MemberPicker
          groupId={session.groupId}
          chosenId={row.memberId}
          onChoose={({ id }) =>
            session.addAnswer(createRowChoices([row], { memberId: id, skip: false }))
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </ValuesSheet>
  );
}
