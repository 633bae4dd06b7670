import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MemberOverview } from '@tanawub/shared/register';
import { isolateLatin } from '@/hooks/import-text';
import { useDeleteSpelling } from '@/hooks/register';
import { useDateFormatter } from '@/hooks/time';
import { IconButton } from '../ui/button';
import { RowCard } from '../ui/card';
import { Section } from '../ui/section';
import { ConfirmSheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface Props extends Pick<MemberOverview, 'spellings'> {
  memberId: string;
}

/** The names in roster files that imports resolve to a member. */
export function Spellings({ memberId, spellings }: Props) {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const deleteMutation = useDeleteSpelling(memberId);
  const [spellingToRemove, setSpellingToRemove] = useState<string>();
  if (spellings.length === 0) return null;

  return (
    <Section title={t('register.spellings')} aside={t('register.spellingsAside')}>
      <RowCard>
        {spellings.map(({ spelling, createdAt }) => (
          <View key={spelling} className="min-h-12 flex-row items-center pe-1 ps-4">
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 py-2">
              <Text weight="medium" className="shrink">
                {t('common.quoted', { text: isolateLatin(spelling) })}
              </Text>
              <Text variant="small" tone="muted">
                {t('register.since', {
                  day: dateFormatter.day(dateFormatter.wall(createdAt).day, 'dayMonth'),
                })}
              </Text>
            </View>
            <IconButton
              icon="close-circle-outline"
              tone="muted"
              label={`${t('register.removeSpelling')}: ${spelling}`}
              onPress={() => setSpellingToRemove(spelling)}
            />
          </View>
        ))}
      </RowCard>
      {spellingToRemove && (
        <ConfirmSheet
          title={t('common.quoted', { text: isolateLatin(spellingToRemove) })}
          text={t('register.removeSpellingText')}
          actions={[
            {
              label: t('register.removeSpelling'),
              kind: 'danger',
              onPress: () => deleteMutation.mutate(spellingToRemove),
            },
          ]}
          onClose={() => setSpellingToRemove(undefined)}
        />
      )}
    </Section>
  );
}
