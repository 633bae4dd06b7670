import { useState } from 'react';
import { toggled } from '@tanawub/shared/collections';
import type { ImportChoices, NameChoice } from '@tanawub/shared/imports';
import { Button } from '../ui/button';
import type { IconName } from '../ui/icon';
import { CardList } from '../ui/list';
import { ChoiceRow } from '../ui/row';
import { Sheet } from '../ui/sheet';

export interface ChecklistItem {
  /** The key of the name in `ImportChoices.names`. */
  id: string;
  name: string;
  detail?: string;
  choice: NameChoice;
  isCheckedByDefault: boolean;
}

interface Props {
  title: string;
  icon: IconName;
  items: ChecklistItem[];
  formatSubmitLabel: (checkedCount: number) => string;
  onAnswer: (choices: ImportChoices) => void;
}

/** A button that opens a checklist of names, and applies `choice` to each checked one. */
export function NameChecklist({ title, icon, items, formatSubmitLabel, onAnswer }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const isChecked = (item: ChecklistItem) =>
    item.isCheckedByDefault !== toggledIds.includes(item.id);
  const checkedItems = items.filter(isChecked);

  function submitChoices() {
    setIsOpen(false);
    onAnswer({ names: Object.fromEntries(checkedItems.map((item) => [item.id, item.choice])) });
  }

  return (
    <>
      <Button
        kind="soft"
        icon={icon}
        label={title}
        onPress={() => setIsOpen(true)}
        className="mb-2"
      />
      {isOpen && (
        <Sheet tall title={title} onClose={() => setIsOpen(false)}>
          <CardList
            items={items}
            draw={(item) => (
              <ChoiceRow
                several
                title={item.name}
                detail={item.detail}
                chosen={isChecked(item)}
                onPress={() => setToggledIds(toggled(toggledIds, item.id))}
              />
            )}
          />
          <Button
            label={formatSubmitLabel(checkedItems.length)}
            disabled={checkedItems.length === 0}
            onPress={submitChoices}
            className="mx-4 my-3"
          />
        </Sheet>
      )}
    </>
  );
}
