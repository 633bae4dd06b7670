import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '@tanawub/shared/collections';
import type { ImportSession } from '@/hooks/imports';
import { createNameChoices, type NameItem } from '@/lib/imports/names';
import { Button } from '../ui/button';
import { CardList } from '../ui/list';
import { ChoiceRow } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { CREATE_MEMBER } from './name-options';

/** Creates records for several unknown names. Placeholders and near-duplicates start unchecked. */
export function NewMembers({ session, items }: { session: ImportSession; items: NameItem[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [toggledKeys, setToggledKeys] = useState<string[]>([]);

  function getWarning({ kind, candidateIds, similarKey }: NameItem): string | undefined {
    if (kind !== 'person') return t(`imports.${kind}Kind`);
    if (similarKey) return t('imports.similarInFile');
    return candidateIds.length > 0 ? t('imports.similarMember') : undefined;
  }
  const isChecked = (item: NameItem) => !getWarning(item) !== toggledKeys.includes(item.key);
  const checkedItems = items.filter(isChecked);

  function createMembers() {
    setIsOpen(false);
    session.addAnswer(
      createNameChoices(
        checkedItems.map((item) => [item, CREATE_MEMBER]),
        session.choices,
      ),
    );
  }

  return (
    <>
      <Button
        kind="soft"
        icon="person-add-outline"
        label={t('imports.newcomers')}
        onPress={() => setIsOpen(true)}
        className="mb-2"
      />
      {isOpen && (
        <Sheet tall title={t('imports.newcomers')} onClose={() => setIsOpen(false)}>
          <CardList
            items={items.map((item) => ({ ...item, id: `name ${item.key}` }))}
            draw={(item) => (
              <ChoiceRow
                several
                title={item.name}
                detail={getWarning(item)}
                chosen={isChecked(item)}
                onPress={() => setToggledKeys(toggled(toggledKeys, item.key))}
              />
            )}
          />
          <Button
            label={t('imports.addRecords', { count: checkedItems.length })}
            disabled={checkedItems.length === 0}
            onPress={createMembers}
            className="mx-4 my-3"
          />
        </Sheet>
      )}
    </>
  );
}
