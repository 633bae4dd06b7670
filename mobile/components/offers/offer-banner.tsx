import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Colleague } from '@/lib/swaps';
import { HeroCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** Returns the sentence that counts the `colleagues` who have no overlap and no short rest. */
export function useFreeColleagueText(colleagues: Colleague[]): string {
  const { t } = useTranslation();
  const count = colleagues.filter((colleague) => !colleague.conflict).length;
  return count > 0 ? t('offers.freeColleagues', { count }) : t('offers.nobodyFree');
}

interface Props {
  title: string;
  detail: string;
  colleagues: Colleague[];
  hasChevron?: boolean;
}

export function OfferBanner({ title, detail, colleagues, hasChevron }: Props) {
  const freeColleagueText = useFreeColleagueText(colleagues);
  return (
    <HeroCard>
      <View className="flex-row items-center gap-3 p-4">
        <View className="h-12 w-12 items-center justify-center rounded-control bg-hero-raised">
          <Icon name="megaphone-outline" size={24} tone="heroGold" />
        </View>
        <View className="flex-1">
          <Text variant="headline" tone="onHero">
            {title}
          </Text>
          <Text variant="small" weight="medium" tone="heroGold">
            {freeColleagueText}
          </Text>
          <Text variant="small" tone="heroMuted">
            {detail}
          </Text>
        </View>
        {hasChevron && <Icon name="chevron-forward" size={16} tone="onHero" />}
      </View>
    </HeroCard>
  );
}
