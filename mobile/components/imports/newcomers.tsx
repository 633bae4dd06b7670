import { useTranslation } from 'react-i18next';
import type { ImportChoices, OpenName } from '@tanawub/shared/imports';
import { NameChecklist, type ChecklistItem } from './name-checklist';

interface Props {
  names: OpenName[];
  onAnswer: (choices: ImportChoices) => void;
}

/** Creates member records for several unknown names. */
export function Newcomers({ names, onAnswer }: Props) {
  const { t } = useTranslation();

  function getWarning({ kind, candidateIds }: OpenName): string | undefined {
    if (kind === 'placeholder' || kind === 'several') return t(`imports.${kind}`);
    return candidateIds.length > 0 ? t('imports.closeName') : undefined;
  }

  const items = names.map((openName): ChecklistItem => {
    const warning = getWarning(openName);
    return {
      id: openName.key,
      name: openName.name,
      detail: warning,
      choice: { action: 'create', memberStatus: 'resident' },
      isCheckedByDefault: warning === undefined,
    };
  });

  return (
    <NameChecklist
      title={t('imports.newcomers')}
      icon="person-add-outline"
      items={items}
      formatSubmitLabel={(count) => t('imports.addRecords', { count })}
      onAnswer={onAnswer}
    />
  );
}
