import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PreviewLabel } from '@tanawub/shared/imports';
import { useImportFormatter } from '@/hooks/import-text';
import type { ImportSession } from '@/hooks/imports';
import { joinWithDots } from '@/lib/names';
import { Stripe } from '../ui/card';
import { Chip } from '../ui/chip';
import { LinkRow } from '../ui/row';
import { Text } from '../ui/text';
import { LabelSheet } from './label-sheet';
import { CountText } from './question-card';

interface Props {
  session: ImportSession;
  label: PreviewLabel;
  cellCount: number;
}

/** A column, a row or a code of the file, with the hours and the location that it stands for. */
export function LabelRow({ session, label, cellCount }: Props) {
  const { t } = useTranslation();
  const { formatHours } = useImportFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const { choice, origin, suppliesHours, suppliesLocation, isDoubtful } = label;
  const title = label.text || t('imports.allShifts');
  const needsHours = suppliesHours && choice.action === 'import' && !choice.hours;
  const needsAnswer = needsHours || isDoubtful;

  function describeChoice(): string {
    if (choice.action === 'skip') return t('imports.notShift');
    if (isDoubtful) return t('imports.mayBeAbsence');
    if (needsHours) return t('imports.noHours');
    if (!suppliesHours && !suppliesLocation) return t('imports.isShift');
    return joinWithDots(
      suppliesHours && choice.hours && formatHours(choice.hours),
      choice.weekendHours && t('imports.atWeekend', { hours: formatHours(choice.weekendHours) }),
      suppliesLocation && choice.location,
    );
  }

  return (
    <View>
      <LinkRow
        title={title}
        titleAccessory={<CountText text={t('imports.cellCount', { count: cellCount })} />}
        detail={
          <Text variant="small" tone={needsAnswer ? 'accentText' : 'text'}>
            {t('imports.becomes', { text: describeChoice() })}
          </Text>
        }
        trailing={
          needsAnswer ? (
            <Chip
              tint="gold"
              icon="alert-circle"
              label={t(isDoubtful ? 'imports.needsCheck' : 'imports.needsHours')}
            />
          ) : (
            <Text variant="caption" tone="muted" align="end" className="max-w-[100px] shrink">
              {t(`imports.${origin}Origin`)}
            </Text>
          )
        }
        onPress={() => setIsEditing(true)}
      />
      {needsAnswer && <Stripe kind="waiting" />}
      {isEditing && (
        <LabelSheet
          {...{ label, title, cellCount }}
          onAnswer={(answer) => session.addAnswer({ labels: { [label.key]: answer } })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}
