import { useTranslation } from 'react-i18next';
import { ABOUT_MAX, associationInput, type Association } from '@tanawub/shared/association';
import { TITLE_MAX } from '@tanawub/shared/localized';
import { keyboards } from '@/components/account/keyboards';
import { AssociationDetails } from '@/components/association/about';
import { WeekendDaysField } from '@/components/association/weekend-days-field';
import { FormLoader } from '@/components/publishing/form-loader';
import { FormSection } from '@/components/publishing/form-section';
import { LanguageFields, useEditedLanguage } from '@/components/publishing/language-fields';
import { PublishPage } from '@/components/publishing/publish-page';
import { FormField } from '@/components/ui/form-field';
import { usePublishForm } from '@/hooks/publishing';
import { associationEndpoints } from '@/lib/api/association';

function AssociationForm({ initialAssociation }: { initialAssociation?: Association }) {
  const { t } = useTranslation();
  const [locale, setLocale] = useEditedLanguage(initialAssociation?.name);
  const { form, publication } = usePublishForm(
    {
      topic: 'association',
      endpoints: associationEndpoints,
      schema: associationInput,
      getValues: (association) => ({ ...association }),
      getInput: (values) => values,
    },
    initialAssociation,
  );
  const { control } = form;

  return (
    <PublishPage
      title={t('association.about')}
      publication={publication}
      form={form}
      renderPreview={(values) => <AssociationDetails association={values} locale={locale} />}
    >
      <LanguageFields
        control={control}
        heading={{ name: 'name', label: t('association.name'), maxLength: TITLE_MAX }}
        body={{ name: 'about', label: t('publish.text'), maxLength: ABOUT_MAX }}
        locale={locale}
        onLocale={setLocale}
      />
      <FormSection title={t('association.contact')} aside={t('common.optional')}>
        <FormField control={control} name="email" label={t('account.email')} {...keyboards.email} />
        <FormField control={control} name="phone" label={t('association.phone')} inputMode="tel" />
        <FormField control={control} name="address" label={t('association.address')} />
      </FormSection>
      <FormSection title={t('roster.title')}>
        <WeekendDaysField control={control} name="weekendDays" />
      </FormSection>
    </PublishPage>
  );
}

export function AssociationFormScreen() {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('association.about')} endpoints={associationEndpoints} id="association">
      {(association) => <AssociationForm initialAssociation={association} />}
    </FormLoader>
  );
}
