import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isActiveMember, isOfficer, type User } from '@tanawub/shared/accounts';
import { leftToRight } from '@tanawub/shared/spelling';
import { LanguageChoice } from '@/components/account/language-choice';
import { SignOutRow } from '@/components/account/sign-out-row';
import { CalendarRow } from '@/components/calendar/calendar-row';
import { PersonCard } from '@/components/members/person-card';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Mark } from '@/components/ui/mark';
import { Scroll, StackPage } from '@/components/ui/page';
import { LinkRow, Row, SwitchRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { useOpenPrivacyPage } from '@/hooks/account';
import { useRuntime, useUser } from '@/hooks/runtime';
import { useReviewCounts } from '@/hooks/users';
import { joinWithDots } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';
import { selectDataOwner } from '@/lib/stores/session';
import { themes } from '@/lib/stores/settings';

function Identity({ user }: { user: User }) {
  const { t } = useTranslation();
  if (!user.fullName) return <PersonCard name={user.email} lines={[]} />;
  const role =
    user.status === 'active' && !user.memberId
      ? t('officer.role')
      : t(`members.${user.memberStatus}`);
  return (
    <PersonCard
      name={user.fullName}
      lines={[joinWithDots(role, user.service), leftToRight(user.email)]}
    />
  );
}

function ThemeChoice() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  return (
    <Segmented
      label={t('settings.theme')}
      options={themes.map((value) => ({ value, label: t(`settings.${value}`) }))}
      value={useStore(settings, (state) => state.theme)}
      onChange={(theme) => settings.setState({ theme })}
    />
  );
}

function ReviewCountChip() {
  const { t } = useTranslation();
  const totalCount = useReviewCounts()?.totalCount;
  if (!totalCount) return null;
  return <Chip tint="gold" label={t('officer.toDo', { total: String(totalCount) })} />;
}

function Colophon() {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-0.5 pt-5">
      <View className="flex-row items-center gap-1.5">
        <Mark width={20} tone="primaryText" />
        <Text variant="small" weight="medium" direction="ltr">
          Tanawub {Constants.expoConfig?.version}
        </Text>
      </View>
      <Text variant="small" tone="muted" align="center">
        {t('settings.promise')}
      </Text>
    </View>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { account, session } = useRuntime();
  const dataOwner = useStore(session, selectDataOwner);
  const user = useUser();
  const openPrivacyPage = useOpenPrivacyPage();

  return (
    <StackPage title={t('settings.title')}>
      <Scroll>
        {user ? (
          <Identity user={user} />
        ) : (
          <Button label={t('account.signIn')} onPress={() => navigation.navigate('Access')} />
        )}
        <Section title={t('settings.language')}>
          <LanguageChoice />
        </Section>
        <Section title={t('settings.theme')}>
          <ThemeChoice />
        </Section>
        {isActiveMember(user) && (
          <Section title={t('settings.shiftsAndSwaps')}>
            <RowCard>
              <SwitchRow
                title={t('settings.notifications')}
                detail={t('settings.notificationsText')}
                leading={<Icon name="notifications-outline" tone="primaryText" />}
                on={user.pushEnabled}
                onChange={(pushEnabled) => account.prefer({ pushEnabled })}
              />
              {user.pushEnabled && (
                <SwitchRow
                  title={t('offers.setting')}
                  detail={t('offers.settingText')}
                  leading={<Icon name="megaphone-outline" tone="primaryText" />}
                  on={!user.offersMuted}
                  onChange={(isOn) => account.prefer({ offersMuted: !isOn })}
                />
              )}
              <CalendarRow />
            </RowCard>
          </Section>
        )}
        <Section title={t('settings.association')}>
          <RowCard>
            {isOfficer(user) && (
              <LinkRow
                title={t('officer.title')}
                leading={<Icon name="shield-checkmark-outline" tone="primaryText" />}
                titleAccessory={<ReviewCountChip />}
                onPress={() => navigation.navigate('Officer')}
              />
            )}
            <LinkRow
              title={t('association.about')}
              leading={<Icon name="information-circle-outline" tone="primaryText" />}
              onPress={() => navigation.navigate('About')}
            />
            <Row
              role="link"
              title={t('settings.privacy')}
              leading={<Icon name="lock-closed-outline" tone="primaryText" />}
              trailing={<Icon name="open-outline" size={16} tone="control" />}
              onPress={openPrivacyPage}
            />
          </RowCard>
        </Section>
        {dataOwner && (
          <Section
            title={t('settings.account')}
            aside={user ? undefined : leftToRight(dataOwner.email)}
          >
            <RowCard>
              <SignOutRow />
              {user && (
                <LinkRow
                  title={t('deletion.title')}
                  tone="danger"
                  leading={<Icon name="trash-outline" tone="danger" />}
                  onPress={() => navigation.navigate('DeleteAccount')}
                />
              )}
            </RowCard>
          </Section>
        )}
        <Colophon />
      </Scroll>
    </StackPage>
  );
}
