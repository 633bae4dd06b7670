import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Association } from '@tanawub/shared/association';
import type { Locale } from '@tanawub/shared/fields';
import { readIn } from '@tanawub/shared/localized';
import { latinDigits, leftToRight } from '@tanawub/shared/spelling';
import { useAssociation } from '@/hooks/association';
import { useLook } from '@/hooks/look';
import { useRefreshOnFocus } from '@/hooks/server';
import { openLink } from '@/lib/links';
import { embedText } from '@/lib/text-direction';
import { IconTile } from '../ui/avatar';
import { HeroCard, RowCard } from '../ui/card';
import { LocalizedMarkdown, LocalizedPassage } from '../ui/localized-text';
import { Mark } from '../ui/mark';
import { Scroll } from '../ui/page';
import { LinkRow, Row } from '../ui/row';
import { Section } from '../ui/section';
import { EmptyState, Loaded } from '../ui/states';

interface Props {
  association: Pick<Association, 'name' | 'about' | 'email' | 'phone' | 'address'>;
  locale: Locale;
}

export function AssociationDetails({ association, locale }: Props) {
  const { name, about, email, phone, address } = association;
  const { direction } = useLook();
  const { t } = useTranslation();
  if (!readIn(name, locale))
    return <EmptyState icon="information-circle-outline" title={t('association.none')} />;
  return (
    <Scroll>
      <HeroCard className="mb-3">
        <View className="flex-row items-center gap-4 p-5">
          <Mark width={56} />
          <LocalizedPassage
            variant="headline"
            tone="onHero"
            className="flex-1"
            text={name}
            locale={locale}
          />
        </View>
      </HeroCard>
      <LocalizedMarkdown text={about} locale={locale} />
      {email || phone || address ? (
        <Section title={t('association.contact')}>
          <RowCard>
            {email !== '' && (
              <LinkRow
                title={leftToRight(email)}
                leading={<IconTile icon="mail-outline" />}
                onPress={() => openLink(`mailto:${email}`)}
              />
            )}
            {phone !== '' && (
              <LinkRow
                title={leftToRight(phone)}
                leading={<IconTile icon="call-outline" />}
                onPress={() => openLink(`tel:${latinDigits(phone).replace(/[^\d+]/g, '')}`)}
              />
            )}
            {address !== '' && (
              <Row
                title={embedText(address, direction)}
                leading={<IconTile icon="location-outline" />}
              />
            )}
          </RowCard>
        </Section>
      ) : null}
    </Scroll>
  );
}

export function About() {
  const { locale } = useLook();
  const query = useAssociation();
  useRefreshOnFocus('association');
  return (
    <Loaded query={query}>
      {(association) => <AssociationDetails association={association} locale={locale} />}
    </Loaded>
  );
}
