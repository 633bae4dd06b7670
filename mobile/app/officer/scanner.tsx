import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScanResult } from '@/components/cards/scan-result';
import { Viewfinder } from '@/components/cards/viewfinder';
import { Notice } from '@/components/ui/notice';
import { StackPage } from '@/components/ui/page';
import { useVerifyCard } from '@/hooks/cards';
import { useOffline } from '@/hooks/runtime';

/** The camera keeps running under a result, so the next scan needs no warm-up. */
export function ScannerScreen() {
  const { t } = useTranslation();
  const offline = useOffline();
  const verify = useVerifyCard();
  // Frames arrive faster than React renders, so state could not hold them back.
  const latched = useRef(false);
  const answered = verify.isSuccess || verify.isError;

  function check(payload: string) {
    if (latched.current) return;
    latched.current = true;
    verify.mutate(payload);
  }

  function next() {
    verify.reset();
    latched.current = false;
  }

  return (
    <>
      <View className="flex-1" aria-hidden={answered}>
        <StackPage title={t('cards.scan')}>
          {offline && <Notice text={t('cards.scan_unanswered')} className="mx-4 mb-2" />}
          <Viewfinder checking={verify.isPending} onCode={check} />
        </StackPage>
      </View>
      {answered && <ScanResult verdict={verify.data} onNext={next} />}
    </>
  );
}
