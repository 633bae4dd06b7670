import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ABOUT_MAX, associationInput, type Association } from '@tanawub/shared/association';
import { TITLE_MAX } from '@tanawub/shared/localized';
import { keyboards } from '@/components/account/keyboards';
import { LanguageFields } from '@/components/publishing/language-fields';
import { FormField } from '@/components/ui/form-field';
import { FormPage } from '@/components/ui/form-page';
import { Scroll, StackPage } from '@/components/ui/page';
import { Loaded } from '@/components/ui/states';
import { useCurrentAssociation, useSaveAssociation } from '@/hooks/association';
import { useCheckedForm } from '@/hooks/form';
import { useLook } from '@/hooks/look';

function AssociationForm({ association }: { association: Association }) {
  const { t } = useTranslation();
  const save = useSaveAssociation();
  const [locale, setLocale] = useState(useLook().locale);
  const { control, handleSubmit, formState } = useCheckedForm(associationInput, association);

  return (
    <FormPage
      title={t('association.about')}
      dirty={formState.isDirty}
      done={save.isSuccess}
      submit={{
        label: t('common.save'),
        busy: save.isPending,
        onPress: handleSubmit((values) => save.mutate(values)),
      }}
    >
      <Scroll>
        <View className="gap-4">
          <LanguageFields
            control={control}
            heading={{ name: 'name', label: t('association.name'), maxLength: TITLE_MAX }}
            body={{ name: 'about', label: t('publish.text'), maxLength: ABOUT_MAX }}
            locale={locale}
            onLocale={setLocale}
          />
          <FormField
            control={control}
            name="email"
            label={t('account.email')}
            {...keyboards.email}
          />
          <FormField
            control={control}
            name="phone"
            label={t('association.phone')}
            inputMode="tel"
          />
          <FormField control={control} name="address" label={t('association.address')} />
        </View>
      </Scroll>
    </FormPage>
  );
}

export function AssociationFormScreen() {
  const { t } = useTranslation();
  const query = useCurrentAssociation();
  if (query.data) return <AssociationForm association={query.data} />;
  return (
    <StackPage title={t('association.about')}>
      <Loaded query={query}>{() => null}</Loaded>
    </StackPage>
  );
}
