import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { plusDays } from '@tanawub/shared/time';
import { useToday } from '@/hooks/time';
import { Card } from '../ui/card';
import { Direction } from '../ui/direction';
import { Hint } from '../ui/notice';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

/** Two rows of a good file, drawn as a spreadsheet shows them. */
export function FormatExample() {
  const { t } = useTranslation();
  const today = useToday();
  const columns = [
    ['date', today, plusDays(today, 1)],
    ['start', '08:00', '20:00'],
    ['end', '20:00', '08:00'],
    ['location', t('imports.exampleWard'), t('imports.exampleWard')],
    ['member_name', t('imports.exampleName'), t('imports.exampleOtherName')],
  ];

  return (
    <Section title={t('imports.format')} aside="CSV UTF-8">
      <Card>
        <Direction of="ltr" className="flex-row">
          {columns.map((cells) => (
            <View key={cells[0]} className="flex-auto">
              {cells.map((cell, index) => (
                <View
                  key={index}
                  className={index === 0 ? 'bg-fill py-2' : 'border-t border-border py-2'}
                >
                  <Text
                    variant="tab"
                    weight={index === 0 ? 'bold' : 'regular'}
                    align="center"
                    direction="ltr"
                    numberOfLines={1}
                    allowFontScaling={false}
                  >
                    {cell}
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </Direction>
      </Card>
      <Hint text={t('imports.formatText')} className="pt-3" />
    </Section>
  );
}
