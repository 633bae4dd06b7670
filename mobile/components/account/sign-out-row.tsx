import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentNoteCount } from '@/hooks/roster';
import { useRuntime } from '@/hooks/runtime';
import { useRemovalOffer } from '../calendar/removal-offer';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Row } from '../ui/row';
import { ConfirmSheet } from '../ui/sheet';

export function SignOutRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useRuntime();
  const unsent = useUnsentNoteCount();
  const { offer, removeIfAsked } = useRemovalOffer();
  const [asking, setAsking] = useState(false);
  const label = t('account.signOut');

  async function signOut() {
    await removeIfAsked();
    await account.signOut();
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <>
      <Row
        title={label}
        leading={<Icon name="log-out-outline" tone="primaryText" />}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={label}
          text={t('account.signOutText')}
          actions={[{ label, kind: 'danger', onPress: signOut }]}
          onClose={() => setAsking(false)}
        >
          {unsent > 0 && (
            <Notice
              tint="red"
              text={t('account.unsentNotes', { count: unsent })}
              className="mb-2"
            />
          )}
          {offer}
        </ConfirmSheet>
      )}
    </>
  );
}
