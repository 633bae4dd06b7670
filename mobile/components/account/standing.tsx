import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { User } from '@tanawub/shared/accounts';
import { useUser } from '@/hooks/runtime';
import { getNextSignUpStep } from '@/lib/stores/session';
import { Banner } from '../ui/banner';
import { EmptyState } from '../ui/states';
import { Touch } from '../ui/touch';

/** A suspended account with the guest role was refused before it was ever verified. */
function getSuspensionKey(user: User) {
  return user.role === 'guest' ? 'account.refused' : 'account.suspended';
}

export function StandingBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  if (user?.status === 'suspended')
    return <Banner icon="pause-circle-outline" title={t(getSuspensionKey(user))} />;
  if (user?.status !== 'pending') return null;
  if (!getNextSignUpStep(user))
    return <Banner icon="hourglass-outline" title={t('account.waiting')} />;
  return (
    <Touch
      className="min-h-11 justify-center bg-accent-soft"
      onPress={() => navigation.navigate('Access')}
    >
      <Banner icon="create-outline" title={t('account.unfinished')} aside={t('common.continue')} />
    </Touch>
  );
}

/** Tells someone who is signed in why a members' tab is closed to them, and what comes next. */
export function StandingNotice({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (user.status === 'suspended') {
    return (
      <EmptyState
        icon="pause-circle-outline"
        title={t(getSuspensionKey(user))}
        text={t(`${getSuspensionKey(user)}Text`)}
      />
    );
  }
  if (user.status === 'active') {
    const action = { label: t('officer.title'), onPress: () => navigation.navigate('Officer') };
    return (
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('account.noRecord')}
        text={t('account.noRecordText')}
        action={action}
      />
    );
  }
  if (getNextSignUpStep(user)) {
    const action = { label: t('common.continue'), onPress: () => navigation.navigate('Access') };
    return (
      <EmptyState
        icon="create-outline"
        title={t('account.unfinished')}
        text={t('account.unfinishedText')}
        action={action}
      />
    );
  }
  const action = { label: t('account.editProfile'), onPress: () => navigation.navigate('Profile') };
  return (
    <EmptyState
      icon="hourglass-outline"
      title={t('account.almostThere')}
      text={t('account.waitingText')}
      action={action}
    />
  );
}
