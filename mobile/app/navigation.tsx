import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { isActiveMember, isOfficer } from '@tanawub/shared/accounts';
import { useLook } from '@/hooks/look';
import { useUser } from '@/hooks/runtime';
import type { Routes } from '@/lib/routes';
import { AccessScreen } from './account/access';
import { ProfileScreen } from './account/profile';
import { SettingsScreen } from './account/settings';
import { CalendarScreen } from './member/calendar';
import { RequestSwapScreen } from './member/request-swap';
import { ShiftScreen } from './member/shift';
import { ApplicantScreen } from './officer/applicant';
import { ApplicantsScreen } from './officer/applicants';
import { CardReviewScreen } from './officer/card-review';
import { CardsScreen } from './officer/cards';
import { ScannerScreen } from './officer/scanner';
import { GroupShiftsScreen } from './officer/group-shifts';
import { ImportScreen } from './officer/import';
import { OfficerScreen } from './officer/officer';
import { ShiftFormScreen } from './officer/shift-form';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<Routes>();

/** A screen exists only for those who may open it, so it closes by itself when a right is lost. */
export function Navigation() {
  const { scheme, palette, direction } = useLook();
  const user = useUser();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: palette.bg },
  };

  return (
    <NavigationContainer theme={theme} direction={direction} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="Access"
          component={AccessScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        {user?.status === 'pending' && <Stack.Screen name="Profile" component={ProfileScreen} />}
        {isActiveMember(user) && (
          <>
            <Stack.Screen name="Shift" component={ShiftScreen} />
            <Stack.Screen name="Calendar" component={CalendarScreen} />
            <Stack.Screen
              name="RequestSwap"
              component={RequestSwapScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
          </>
        )}
        {isOfficer(user) && (
          <>
            <Stack.Screen name="Officer" component={OfficerScreen} />
            <Stack.Screen name="Applicants" component={ApplicantsScreen} />
            <Stack.Screen name="Applicant" component={ApplicantScreen} />
            <Stack.Screen name="GroupShifts" component={GroupShiftsScreen} />
            <Stack.Screen name="ShiftForm" component={ShiftFormScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Cards" component={CardsScreen} />
            <Stack.Screen name="CardReview" component={CardReviewScreen} />
            <Stack.Screen name="Scanner" component={ScannerScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
