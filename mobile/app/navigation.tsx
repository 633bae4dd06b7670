import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';
import { isActiveMember, isOfficer, type User } from '@tanawub/shared/accounts';
import { useLook } from '@/hooks/look';
import { useRuntime, useUser } from '@/hooks/runtime';
import { linkingConfig } from '@/lib/linking';
import type { Routes, ScreenProps } from '@/lib/routes';
import { AccessScreen } from './account/access';
import { DeleteAccountScreen } from './account/delete-account';
import { NotificationsScreen } from './account/notifications';
import { ProfileScreen } from './account/profile';
import { SettingsScreen } from './account/settings';
import { memberScreens } from './member';
import { officerScreens } from './officer';
import { publicScreens } from './public';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator();
const RISING: string[] = ['Access', 'RequestSwap', 'Photos'] satisfies (keyof Routes)[];

/** Returns the screens that `user` may open. The navigator closes a screen that is removed. */
const getAllowedScreens = (
  user: User | null,
): { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> } => ({
  Tabs,
  Settings: SettingsScreen,
  Access: AccessScreen,
  ...publicScreens,
  ...(user && { Notifications: NotificationsScreen, DeleteAccount: DeleteAccountScreen }),
  ...(user?.status === 'pending' && { Profile: ProfileScreen }),
  ...(isActiveMember(user) && memberScreens),
  ...(isOfficer(user) && officerScreens),
});

export function Navigation() {
  const { scheme, palette, direction } = useLook();
  const { linkPrefix } = useRuntime().ports;
  const linking = useMemo(
    () => ({
      enabled: Boolean(linkPrefix),
      prefixes: linkPrefix ? [linkPrefix] : [],
      config: linkingConfig,
    }),
    [linkPrefix],
  );
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: palette.bg },
  };

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: RISING.includes(route.name) ? 'slide_from_bottom' : 'default',
        })}
      >
        {Object.entries(getAllowedScreens(useUser())).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
