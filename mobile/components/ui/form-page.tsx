import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '@/hooks/runtime';
import { Button, type ButtonProps } from './button';
import { DisabledReason } from './notice';
import { StackPage, type StackPageProps } from './page';
import { ConfirmSheet } from './sheet';

interface Props extends Omit<StackPageProps, 'footer'> {
  submit: Omit<ButtonProps, 'disabled'>;
  /** Why the form cannot be sent yet. */
  blocked?: string | false;
  /** What to know before sending. It stays in view, above the button. */
  warnings?: ReactNode;
  /** Something was entered that leaving would lose. */
  dirty: boolean;
  /** The form has done its job, so the screen closes, or goes where `onDone` says. */
  done: boolean;
  onDone?: () => void;
}

/** A screen that sends a form. It asks before it lets what was entered be lost. */
export function FormPage({
  submit,
  blocked,
  warnings,
  dirty,
  done,
  onDone,
  children,
  ...page
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const [exit, setExit] = useState<NavigationAction>();
  const reason = offlineReason ?? blocked;

  usePreventRemove(dirty && !done, ({ data }) => setExit(data.action));
  const finish = useEffectEvent(() => (onDone ? onDone() : navigation.goBack()));
  useEffect(() => {
    if (done) finish();
  }, [done]);

  const footer = (
    <>
      {warnings}
      {reason ? <DisabledReason text={reason} /> : null}
      <Button {...submit} disabled={Boolean(reason)} />
    </>
  );

  return (
    <StackPage {...page} footer={footer}>
      {children}
      {exit && (
        <ConfirmSheet
          title={t(submit.busy ? 'common.sendingTitle' : 'common.discardTitle')}
          text={t(submit.busy ? 'common.sendingText' : 'common.discardText')}
          actions={[
            {
              label: t('common.discard'),
              kind: 'danger',
              onPress: () => navigation.dispatch(exit),
            },
          ]}
          onClose={() => setExit(undefined)}
        />
      )}
    </StackPage>
  );
}
