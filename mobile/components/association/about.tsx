import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Association } from '@tanawub/shared/association';
import type { Locale } from '@tanawub/shared/fields';
import { readIn } from '@tanawub/shared/localized';
import { latinDigits, leftToRight } from '@tanawub/shared/spelling';
import { useAssociation } from '@/hooks/association';
import { useLook } from '@/hooks/look';
import { openLink } from '@/lib/links';
import { IconTile } from '../ui/avatar';
import { HeroCard, RowCard } from '../ui/card';
import { Mark } from '../ui/mark';
import { Markdown } from '../ui/markdown';
import { Scroll } from '../ui/page';
import { LinkRow, Row } from '../ui/row';
import { Section } from '../ui/section';
import { EmptyState, Loaded } from '../ui/states';
import { Passage } from '../ui/text';

function Information({
  association: { name, about, email, phone, address },
  locale,
}: {
  association: Association;
  locale: Locale;
}) {
  const { t } = useTranslation();
  if (!readIn(name, locale))
    return <EmptyState icon="information-circle-outline" title={t('association.none')} />;
  return (
    <Scroll>
      <HeroCard className="mb-3">
        <View className="flex-row items-center gap-4 p-5">
          <Mark width={56} />
          <Passage variant="headline" tone="onHero" className="flex-1">
            {readIn(name, locale)}
          </Passage>
        </View>
      </HeroCard>
      <Markdown>{readIn(about, locale)}</Markdown>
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
              <Row title={address} leading={<IconTile icon="location-outline" />} />
            )}
          </RowCard>
        </Section>
      ) : null}
    </Scroll>
  );
}

export function About() {
  const { locale } = useLook();
  return (
    <Loaded query={useAssociation()}>
      {(association) => <Information association={association} locale={locale} />}
    </Loaded>
  );
}
