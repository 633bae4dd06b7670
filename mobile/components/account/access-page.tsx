import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { languageNames } from '@tanawub/shared/fields';
import { useAssociationName } from '@/hooks/association';
import { useLook } from '@/hooks/look';
import { IconButton } from '../ui/button';
import { GoldRule } from '../ui/card';
import { Direction } from '../ui/direction';
import { Icon } from '../ui/icon';
import { Mark } from '../ui/mark';
import { LightStatusBar } from '../ui/page';
import { Sheet } from '../ui/sheet';
import { Passage, Text } from '../ui/text';
import { Touch } from '../ui/touch';
import { LanguageChoice } from './language-choice';

function LanguageButton() {
  const { t } = useTranslation();
  const { locale } = useLook();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch onPress={() => setOpen(true)} className="min-h-11 flex-row items-center gap-1.5 px-3">
        <Icon name="globe-outline" size={16} tone="onHero" />
        <Text variant="small" weight="medium" tone="onHero">
          {languageNames[locale]}
        </Text>
      </Touch>
      {open && (
        <Sheet title={t('settings.language')} onClose={() => setOpen(false)}>
          <LanguageChoice />
        </Sheet>
      )}
    </>
  );
}

function Masthead() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="bg-hero">
      <View className="flex-row items-center justify-between p-1">
        <IconButton
          icon="close"
          tone="onHero"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <LanguageButton />
      </View>
      <View className="items-center gap-1 px-4 pb-8 pt-2">
        <Mark width={94} />
        <Direction of="ltr" className="flex-row items-center gap-3 pt-2">
          <Text variant="display" tone="onHero" direction="ltr">
            Tanawub
          </Text>
          <View className="h-6 w-px bg-accent" />
          <Text variant="display" tone="onHero" direction="rtl">
            تناوب
          </Text>
        </Direction>
        <Passage variant="eyebrow" tone="heroGold" align="center">
          {useAssociationName()}
        </Passage>
      </View>
      <GoldRule />
    </View>
  );
}

interface Props {
  title: string;
  text: string;
  children: ReactNode;
}

/** The frame of each step of getting in. */
export function AccessPage({ title, text, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-bg" style={{ paddingBottom: bottom }}>
      <LightStatusBar />
      <View className="bg-hero" style={{ height: top }} />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
          <Masthead />
          <View className="gap-4 px-4 pb-4 pt-6">
            <View className="gap-0.5">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text tone="muted">{text}</Text>
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
