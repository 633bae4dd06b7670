import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../ui/avatar';
import { GoldRule, RowCard } from '../ui/card';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { WeekPreview } from './week-preview';

const benefits = [
  { key: 'besidePlans', icon: 'calendar-outline' },
  { key: 'followsChanges', icon: 'swap-horizontal-outline' },
  { key: 'reminds', icon: 'alarm-outline' },
] as const;

export function SyncIntro({ className }: { className?: string }) {
  const { t } = useTranslation();
  return (
    <RowCard className={className}>
      <View>
        <WeekPreview />
        <GoldRule />
        <View className="gap-1 p-4">
          <Text variant="eyebrow" tone="accentText">
            {t('calendar.introEyebrow')}
          </Text>
          <Text role="heading" aria-level={2} variant="title">
            {t('calendar.introTitle')}
          </Text>
          <Text tone="muted">{t('calendar.introText')}</Text>
        </View>
      </View>
      {benefits.map(({ key, icon }) => (
        <Row
          key={key}
          title={t(`calendar.${key}`)}
          detail={t(`calendar.${key}Text`)}
          leading={<IconTile icon={icon} />}
          className="my-0.5"
        />
      ))}
    </RowCard>
  );
}
