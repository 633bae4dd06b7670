import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearch } from '@/lib/names';
import type { Colleague } from '@/lib/swaps';
import { Avatar } from '../ui/avatar';
import { LinkButton } from '../ui/button';
import { RowCard } from '../ui/card';
import { Chip } from '../ui/chip';
import { ChoiceRow } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { SearchField } from '../ui/text-field';

/** So few that the rest of the form stays in view. */
const SHOWN_AT_FIRST = 4;

interface Props {
  colleagues: Colleague[];
  chosen?: Colleague;
  onChoose: (memberId: string) => void;
}

export function ColleagueChoice({ colleagues, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [unfolded, setUnfolded] = useState(false);
  const search = useMemo(
    () => createSearch(colleagues, (colleague) => colleague.fullName),
    [colleagues],
  );
  const found = search(typed);
  const listed = unfolded ? found : found.slice(0, SHOWN_AT_FIRST);
  const shown = chosen && !listed.includes(chosen) ? [chosen, ...listed] : listed;

  return (
    <Section
      title={t('swaps.withWhom')}
      aside={t('swaps.colleagues', { count: colleagues.length })}
    >
      <RowCard>
        <SearchField label={t('swaps.findColleague')} value={typed} onChange={setTyped} />
        {shown.map((colleague) => {
          const { id, fullName, strain } = colleague;
          const free = colleague === chosen ? 'raised' : 'green';
          return (
            <ChoiceRow
              key={id}
              title={fullName}
              chosen={colleague === chosen}
              leading={<Avatar name={fullName} kind={colleague === chosen ? 'marked' : 'plain'} />}
              trailing={
                <Chip tint={strain ? 'gold' : free} label={t(`swaps.${strain?.kind ?? 'free'}`)} />
              }
              onPress={() => {
                onChoose(id);
                setUnfolded(false);
              }}
            />
          );
        })}
        {found.length === 0 && (
          <Text tone="muted" align="center" className="p-4">
            {t(colleagues.length > 0 ? 'common.noResult' : 'swaps.noColleague')}
          </Text>
        )}
        {found.length > listed.length && (
          <LinkButton
            icon="chevron-down"
            label={t('swaps.showEveryone')}
            onPress={() => setUnfolded(true)}
          />
        )}
      </RowCard>
    </Section>
  );
}
