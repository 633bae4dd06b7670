import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupBy } from '@tanawub/shared/collections';
import { useCalendarState, usePhoneCalendars } from '@/hooks/calendar';
import { useLook } from '@/hooks/look';
import { useRuntime } from '@/hooks/runtime';
import { isSameCalendar } from '@/lib/calendar/state';
import type { PhoneCalendar } from '@/lib/ports/calendar';
import { RowCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { ChoiceRow } from '../ui/row';
import { Section } from '../ui/section';
import { Loaded } from '../ui/states';
import { Text } from '../ui/text';

/** In the order in which they are listed. */
const providerIcons = {
  google: 'logo-google',
  icloud: 'cloud',
  other: 'at',
  local: 'phone-portrait-outline',
} as const;
const getRank = ({ provider }: PhoneCalendar) => Object.keys(providerIcons).indexOf(provider);

function AccountHeading({ calendar: { provider, account } }: { calendar: PhoneCalendar }) {
  const { t } = useTranslation();
  const name = t(`calendar.${provider}`);
  return (
    <View className="min-h-9 flex-row items-center gap-2 bg-bg px-4 py-1">
      <Icon name={providerIcons[provider]} size={14} tone="muted" />
      <Text variant="small" weight="bold">
        {name}
      </Text>
      <Text variant="small" tone="muted" className="flex-1">
        {provider !== 'local' && account !== name && account}
      </Text>
    </View>
  );
}

function Calendars({ calendars }: { calendars: PhoneCalendar[] }) {
  const { t } = useTranslation();
  const { calendar: sync, ports } = useRuntime();
  const { palette } = useLook();
  const { target } = useCalendarState();
  const usable = calendars
    .filter(({ state }) => state === 'usable')
    .sort((a, b) => getRank(a) - getRank(b));
  const accounts = groupBy(usable, ({ provider, account }) => `${provider} ${account}`);
  const lack = t(usable.length > 0 ? 'calendar.noGoogle' : 'calendar.noCalendar');

  return (
    <View className="gap-2">
      {usable[0]?.provider !== 'google' && (
        <Notice
          icon="logo-google"
          text={`${lack} ${t(`calendar.${ports.calendar.platform}Help`)}`}
        />
      )}
      {usable.length > 0 && (
        <RowCard>
          {[...accounts].map(([key, owned]) => [
            <AccountHeading key={key} calendar={owned[0]} />,
            ...owned.map((calendar) => (
              <ChoiceRow
                key={calendar.id}
                title={calendar.title}
                leading={
                  <View
                    className="ms-0.5 h-2.5 w-2.5 rounded-full"
                    style={{ backgroundColor: calendar.color ?? palette.control }}
                  />
                }
                chosen={isSameCalendar(calendar, target)}
                onPress={() => sync.chooseTarget(calendar)}
              />
            )),
          ])}
        </RowCard>
      )}
    </View>
  );
}

export function TargetChoice() {
  const { t } = useTranslation();
  return (
    <Section title={t('calendar.target')}>
      <Loaded query={usePhoneCalendars()} className="">
        {(calendars) => <Calendars calendars={calendars} />}
      </Loaded>
    </Section>
  );
}
