import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNamesakeDetails, type SwapDraft } from '@/hooks/swap-draft';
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

/** Few enough that the rest of the form stays in view. */
const COLLAPSED_ROW_COUNT = 4;

interface Props {
  draft: SwapDraft;
  selected?: Colleague;
  onSelect: (memberId: string) => void;
}

export function ColleagueChoice({ draft: { colleagues, roster }, selected, onSelect }: Props) {
  const { t } = useTranslation();
  const formatNamesake = useNamesakeDetails(roster);
  const [input, setInput] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const search = useMemo(
    () => createSearch(colleagues, (colleague) => colleague.fullName),
    [colleagues],
  );
  const matches = search(input);
  const listed = isExpanded ? matches : matches.slice(0, COLLAPSED_ROW_COUNT);
  const rows = selected && !listed.includes(selected) ? [selected, ...listed] : listed;

  function renderRow(colleague: Colleague) {
    const { id, fullName, conflict } = colleague;
    const isSelected = colleague === selected;
    const freeTint = isSelected ? 'raised' : 'green';
    return (
      <ChoiceRow
        key={id}
        title={fullName}
        detail={formatNamesake(colleague)}
        chosen={isSelected}
        leading={<Avatar name={fullName} kind={isSelected ? 'marked' : 'plain'} />}
        trailing={
          <Chip
            tint={conflict ? 'gold' : freeTint}
            label={t(`swaps.${conflict?.kind ?? 'free'}`)}
          />
        }
        onPress={() => {
          onSelect(id);
          setIsExpanded(false);
        }}
      />
    );
  }

  return (
    <Section
      title={t('swaps.withWhom')}
      aside={t('swaps.colleagues', { count: colleagues.length })}
    >
      <RowCard>
        <SearchField label={t('swaps.findColleague')} value={input} onChange={setInput} />
        {rows.map(renderRow)}
        {matches.length === 0 && (
          <Text tone="muted" align="center" className="p-4">
            {t(colleagues.length > 0 ? 'common.noResult' : 'swaps.noColleague')}
          </Text>
        )}
        {matches.length > listed.length && (
          <LinkButton
            icon="chevron-down"
            label={t('swaps.showEveryone')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowCard>
    </Section>
  );
}
