import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearch } from '@/lib/names';
import { Card } from './card';
import { CardList } from './list';
import { ChoiceRow } from './row';
import { Sheet } from './sheet';
import { EmptyState, Loaded, type Loadable } from './states';
import { SearchField } from './text-field';

interface Option {
  id: string;
  title: string;
  detail?: string;
}

interface Props<Choice> {
  title: string;
  options: Loadable<Choice[]>;
  chosenId?: string | null;
  onChoose: (choice: Choice) => void;
  onClose: () => void;
}

/** Chooses one of many, with a search. */
export function PickerSheet<Choice extends Option>({
  title,
  options,
  chosenId,
  onChoose,
  onClose,
}: Props<Choice>) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = useMemo(
    () => createSearch(options.data ?? [], (option) => `${option.title} ${option.detail ?? ''}`),
    [options.data],
  );
  const found = search(useDeferredValue(typed));

  return (
    <Sheet tall title={title} onClose={onClose}>
      <Card className="mx-4 mb-3">
        <SearchField label={t('common.search')} value={typed} onChange={setTyped} />
      </Card>
      <Loaded query={options}>
        {() => (
          <CardList
            items={found}
            empty={<EmptyState icon="search-outline" title={t('common.noResult')} />}
            draw={(option) => (
              <ChoiceRow
                title={option.title}
                detail={option.detail}
                chosen={option.id === chosenId}
                onPress={() => {
                  onClose();
                  onChoose(option);
                }}
              />
            )}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
