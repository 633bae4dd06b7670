import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MESSAGE_MAX } from '@tanawub/shared/swaps';
import { FormPage } from '../ui/form-page';
import { Scroll } from '../ui/page';
import { Section } from '../ui/section';
import { blockSecondTap } from '../ui/tap-shield';
import { TextField } from '../ui/text-field';

interface Props {
  title: string;
  submitLabel: string;
  initialMessage?: string;
  blockedReason?: string;
  warnings?: ReactNode;
  mutation: { isPending: boolean; isSuccess: boolean; data?: { id: string } };
  onSubmit: (message: string) => void;
  children: ReactNode;
}

/** The last step of a request or an offer: it adds a message, sends, then opens the result. */
export function MessageForm({
  submitLabel,
  initialMessage = '',
  blockedReason,
  mutation,
  onSubmit,
  children,
  ...page
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [message, setMessage] = useState(initialMessage);
  const { isPending, isSuccess, data } = mutation;
  // The form opens ready to send, and its button can be where the user has just tapped.
  useLayoutEffect(blockSecondTap, []);

  function openResult() {
    const params = { box: 'outgoing', swapId: data?.id } as const;
    navigation.navigate('Tabs', { screen: 'Swaps', params }, { pop: true });
  }

  return (
    <FormPage
      {...page}
      dirty={message !== initialMessage}
      done={isSuccess}
      onDone={openResult}
      blocked={!isPending && !isSuccess && blockedReason}
      submit={{
        label: submitLabel,
        icon: 'paper-plane-outline',
        busy: isPending,
        onPress: () => onSubmit(message),
      }}
    >
      <Scroll>
        {children}
        <Section title={t('swaps.message')} aside={t('common.optional')}>
          <TextField
            unlabelled
            multiline
            label={t('swaps.message')}
            maxLength={MESSAGE_MAX}
            value={message}
            onChangeText={setMessage}
          />
        </Section>
      </Scroll>
    </FormPage>
  );
}
