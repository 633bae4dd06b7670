import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';

export function ScanBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touch feel="button" onPress={() => navigation.navigate('Scanner')}>
      <HeroCard>
        <View className="flex-row items-center gap-4 px-4 py-6">
          <View className="h-14 w-14 items-center justify-center rounded-control bg-hero-raised">
            <Icon name="qr-code-outline" size={28} tone="heroGold" />
          </View>
          <View className="flex-1">
            <Text variant="eyebrow" tone="heroGold">
              {t('cards.atTheDoor')}
            </Text>
            <Text variant="title" tone="onHero">
              {t('cards.scan')}
            </Text>
          </View>
          <Icon name="chevron-forward" tone="onHero" />
        </View>
      </HeroCard>
    </Touch>
  );
}
