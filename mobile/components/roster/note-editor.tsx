import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NOTE_MAX, type Slot } from '@tanawub/shared/roster';
import { useNote } from '@/hooks/roster';
import { useRuntime } from '@/hooks/runtime';
import { BareInput } from '../ui/bare-input';
import { Button } from '../ui/button';
import { Card, RowCard } from '../ui/card';
import { Hint, Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { Passage, Text } from '../ui/text';
import { Counter } from '../ui/text-field';

interface ConflictProps {
  mine: string;
  theirs: string;
  onKeep: (text: string) => void;
}

function Conflict({ mine, theirs, onKeep }: ConflictProps) {
  const { t } = useTranslation();
  const both = `${theirs}\n${mine}`;
  const version = (title: string, text: string) => (
    <View className="gap-2 p-4">
      <Text variant="eyebrow" tone="muted">
        {title}
      </Text>
      <Passage selectable>{text || t('roster.emptyNote')}</Passage>
      <Button compact kind="soft" label={t('roster.keepText')} onPress={() => onKeep(text)} />
    </View>
  );
  return (
    <View className="gap-2">
      <Notice text={t('roster.noteConflict')} />
      <RowCard>
        {version(t('roster.onThisPhone'), mine)}
        {version(t('roster.onAnotherPhone'), theirs)}
        {both.length <= NOTE_MAX && (
          <Button kind="plain" label={t('roster.keepBoth')} onPress={() => onKeep(both)} />
        )}
      </RowCard>
    </View>
  );
}

/** Typing renders only this component, since nothing else on the screen reads the text. */
export function NoteEditor({ shiftId, shift }: { shiftId: string; shift?: Slot }) {
  const { t } = useTranslation();
  const { notes } = useRuntime();
  const note = useNote(shiftId);
  const text = note?.text ?? '';

  return (
    <Section title={t('roster.note')} aside={t('roster.onlyYou')} asideIcon="lock-closed">
      {note?.rival ? (
        <Conflict
          mine={text}
          theirs={note.rival.text}
          onKeep={(kept) => notes.resolveConflict(shiftId, kept)}
        />
      ) : (
        <Card>
          <BareInput
            multiline
            aria-label={t('roster.note')}
            placeholder={t('roster.notePlaceholder')}
            maxLength={NOTE_MAX}
            value={text}
            onChangeText={(input) =>
              notes.edit(shiftId, input, shift && { ...shift, cancelled: false })
            }
            className="max-h-64 min-h-[92px] px-4 py-3"
          />
          <View className="min-h-8 flex-row items-center gap-2 px-4 pb-2">
            <View className="flex-1">
              {note?.unsent && (
                <Hint icon="phone-portrait-outline" text={t('roster.savedOnPhone')} />
              )}
              {note?.unsent === false && (
                <Hint icon="checkmark-circle" tone="primaryText" text={t('roster.saved')} />
              )}
            </View>
            <Counter length={text.length} max={NOTE_MAX} />
          </View>
        </Card>
      )}
      {note?.isRejected && text !== '' && (
        <Notice tint="red" text={t('roster.noteRejected')} className="mt-2" />
      )}
    </Section>
  );
}
