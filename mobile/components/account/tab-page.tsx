import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useUser } from '@/hooks/runtime';
import { NotificationBell } from '../notifications/bell';
import { IconButton } from '../ui/button';
import { LargeTitle, Page } from '../ui/page';
import { StandingBanner } from './standing';

/** On a narrower window, the longest title does not fit beside the two buttons at full size. */
const MIN_FULL_TITLE_WIDTH = 360;

interface Props {
  title: string;
  subtitle?: string;
  /** A row of 44 dp controls, rendered in place of a subtitle and at the same total height. */
  controls?: ReactNode;
  children: ReactNode;
}

/** One of the five tabs: the account's banner, the large title, the bell and Settings. */
export function TabPage({ children, controls, ...titles }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const style = useWindowDimensions().width < MIN_FULL_TITLE_WIDTH && { fontSize: 28 };
  return (
    <Page>
      <StandingBanner />
      <View className="flex-row justify-between gap-3 px-4 pt-3">
        <View className="flex-1">
          <LargeTitle
            {...titles}
            titleProps={{ style, numberOfLines: 1, adjustsFontSizeToFit: true }}
          />
          {controls && <View className="-mb-1 -mt-[18px]">{controls}</View>}
        </View>
        <View className="flex-row items-start gap-2 pt-2">
          {user && <NotificationBell />}
          <IconButton
            shape="round"
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </View>
      {children}
    </Page>
  );
}
