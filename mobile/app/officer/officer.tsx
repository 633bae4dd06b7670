import { useTranslation } from 'react-i18next';
import { ScanBanner } from '@/components/cards/scan-banner';
import { PublishTiles } from '@/components/publishing/publish-tiles';
import { IconTile } from '@/components/ui/avatar';
import { RowCard } from '@/components/ui/card';
import { Badge } from '@/components/ui/chip';
import { LargeTitle, Scroll, StackPage } from '@/components/ui/page';
import { LinkRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useApplicants } from '@/hooks/members';
import type { ScreenProps } from '@/lib/routes';

export function OfficerScreen({ navigation }: ScreenProps<'Officer'>) {
  const { t } = useTranslation();
  const waiting = useApplicants().data?.length ?? 0;

  return (
    <StackPage>
      <Scroll>
        <LargeTitle
          title={t('officer.title')}
          subtitle={
            waiting > 0 ? t('officer.waiting', { count: waiting }) : t('officer.nothingWaits')
          }
        />
        <ScanBanner />
        <Section title={t('officer.queue')}>
          <RowCard stripe={waiting > 0 && 'waiting'}>
            <LinkRow
              title={t('cards.queue')}
              detail={t('cards.queueText')}
              leading={<IconTile icon="id-card-outline" />}
              onPress={() => navigation.navigate('Cards')}
            />
            <LinkRow
              title={t('members.applicants')}
              detail={t('members.applicantsText')}
              leading={<IconTile icon="person-add-outline" />}
              trailing={<Badge count={waiting} />}
              onPress={() => navigation.navigate('Applicants')}
            />
          </RowCard>
        </Section>
        <Section title={t('roster.title')}>
          <RowCard>
            <LinkRow
              title={t('imports.title')}
              detail={t('imports.fromCsv')}
              leading={<IconTile icon="cloud-upload-outline" />}
              onPress={() => navigation.navigate('Import')}
            />
            <LinkRow
              title={t('roster.manage')}
              detail={t('roster.manageText')}
              leading={<IconTile icon="calendar-outline" />}
              onPress={() => navigation.navigate('GroupShifts')}
            />
          </RowCard>
        </Section>
        <Section title={t('publish.publish')}>
          <PublishTiles />
        </Section>
      </Scroll>
    </StackPage>
  );
}
