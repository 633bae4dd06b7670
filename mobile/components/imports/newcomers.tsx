import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportChoices, OpenName } from '@tanawub/shared/imports';
import { Button } from '../ui/button';
import { CardList } from '../ui/list';
import { ChoiceRow } from '../ui/row';
import { Sheet } from '../ui/sheet';

interface Props {
  names: OpenName[];
  onAnswer: (choice: ImportChoices) => void;
}

function Checklist({ names, onAnswer, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const [ticks, setTicks] = useState<ReadonlyMap<string, boolean>>(new Map());
  const items = names.map((name) => ({
    ...name,
    id: name.key,
    ticked: ticks.get(name.key) ?? name.kind === 'person',
  }));
  const chosen = items.filter((item) => item.ticked);

  function add() {
    onClose();
    onAnswer({
      names: Object.fromEntries(
        chosen.map(({ key }) => [key, { action: 'create', memberStatus: 'resident' }]),
      ),
    });
  }

  return (
    <Sheet tall title={t('imports.newcomers')} onClose={onClose}>
      <CardList
        items={items}
        draw={({ key, name, kind, candidateIds, ticked }) => (
          <ChoiceRow
            several
            title={name}
            detail={
              kind === 'placeholder' || kind === 'several'
                ? t(`imports.${kind}`)
                : candidateIds.length > 0 && t('imports.closeName')
            }
            chosen={ticked}
            onPress={() => setTicks(new Map(ticks).set(key, !ticked))}
          />
        )}
      />
      <Button
        label={t('imports.addRecords', { count: chosen.length })}
        disabled={chosen.length === 0}
        onPress={add}
        className="mx-4 my-3"
      />
    </Sheet>
  );
}

/** Adds many unknown names to the register at once. */
export function Newcomers(props: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="soft"
        icon="person-add-outline"
        label={t('imports.newcomers')}
        onPress={() => setOpen(true)}
        className="mb-2"
      />
      {open && <Checklist {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
