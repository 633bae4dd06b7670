import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupBy } from '@tanawub/shared/collections';
import type { Candidate, PlannedShift } from '@tanawub/shared/shift-candidates';
import { plainText } from '@tanawub/shared/spelling';
import { useCandidateSearch, useGroupCandidates } from '@/hooks/manage-shifts';
import { useMemberDetails } from '@/hooks/members';
import { useSearchText } from '@/hooks/paging';
import { useDateFormatter } from '@/hooks/time';
import { createSearch } from '@/lib/names';
import { LinkButton } from '../ui/button';
import { SearchedList } from '../ui/searched-list';
import { Section } from '../ui/section';
import { Segmented } from '../ui/segmented';
import { CandidateRow } from './candidate-row';

const COLLAPSED_FREE_COUNT = 4;

interface Props {
  groupId: string;
  plannedShift: PlannedShift;
  /** The member who is being replaced. */
  excludedId?: string;
  chosenId?: string;
  onChoose: (candidate: Candidate) => void;
}

function useRowRenderer({ groupId, chosenId, onChoose }: Props, candidates: Candidate[] = []) {
  const formatDetails = useMemberDetails(groupId);
  const candidatesByName = groupBy(candidates, ({ fullName }) => plainText(fullName));
  return function renderRow(candidate: Candidate) {
    const hasNamesake = candidatesByName.get(plainText(candidate.fullName))?.length !== 1;
    return (
      <CandidateRow
        candidate={candidate}
        identity={
          hasNamesake || candidate.groupId !== groupId ? formatDetails(candidate) : undefined
        }
        isChosen={candidate.id === chosenId}
        onPress={() => onChoose(candidate)}
      />
    );
  };
}

/** Replaces the free `candidates` after the first few with one item. It never hides `chosenId`. */
function collapseFreeCandidates(candidates: Candidate[], chosenId: string | undefined) {
  const freeCandidates = candidates.filter((candidate) => !candidate.conflict);
  const shown = freeCandidates.filter(
    ({ id }, index) => index < COLLAPSED_FREE_COUNT || id === chosenId,
  );
  const hiddenCount = freeCandidates.length - shown.length;
  if (hiddenCount === 0) return candidates;
  return [
    ...shown,
    { id: 'hidden', hiddenCount },
    ...candidates.filter((candidate) => candidate.conflict),
  ];
}

function GroupCandidates(props: Props) {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const { data, error, refetch } = useGroupCandidates(props.plannedShift, props.groupId);
  const renderRow = useRowRenderer(props, data);

  function getItems(candidates: Candidate[]) {
    const search = createSearch(
      candidates,
      ({ fullName, memberNumber }) => `${fullName} ${memberNumber ?? ''}`,
    );
    const matches = search(input).filter(({ id }) => id !== props.excludedId);
    return isExpanded || input ? matches : collapseFreeCandidates(matches, props.chosenId);
  }

  return (
    <SearchedList
      search={{ value: input, onChange: setInput, label: t('members.search') }}
      query={{ data: data && getItems(data), error, refetch }}
      draw={(item) =>
        'hiddenCount' in item ? (
          <LinkButton
            icon="chevron-down"
            label={t('manageShifts.moreFree', { count: item.hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        ) : (
          renderRow(item)
        )
      }
    />
  );
}

function RegisterCandidates(props: Props) {
  const { t } = useTranslation();
  const { q, field } = useSearchText();
  const query = useCandidateSearch(props.plannedShift, q);
  const renderRow = useRowRenderer(props, query.data);
  return (
    <SearchedList
      search={{ ...field, label: t('members.search') }}
      query={{ ...query, data: query.data?.filter(({ id }) => id !== props.excludedId) }}
      draw={renderRow}
    />
  );
}

/** The content of a tall Sheet that selects an assignee, with each person's availability and load. */
export function CandidateList(props: Props) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const [isGroupScope, setIsGroupScope] = useState(true);
  const scopes = [
    { value: true, label: t('register.thisGroup') },
    { value: false, label: t('register.allGroups') },
  ];
  return (
    <>
      <View className="gap-2 px-4">
        <Segmented options={scopes} value={isGroupScope} onChange={setIsGroupScope} />
        <Section
          first
          title={t(isGroupScope ? 'manageShifts.leastLoadedFirst' : 'manageShifts.byName')}
          aside={t('manageShifts.shiftsInMonth', {
            month: formatter.day(props.plannedShift.date, 'monthName'),
          })}
        />
      </View>
      <View className="flex-1">
        {isGroupScope ? <GroupCandidates {...props} /> : <RegisterCandidates {...props} />}
      </View>
    </>
  );
}
