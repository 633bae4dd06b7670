import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScanBanner } from '@/components/cards/scan-banner';
import { PublishTiles } from '@/components/publishing/publish-tiles';
import { IconTile } from '@/components/ui/avatar';
import { RowCard } from '@/components/ui/card';
import { Badge } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { LargeTitle, Scroll, StackPage } from '@/components/ui/page';
import { LinkRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { usePastImports } from '@/hooks/imports';
import { useDuplicateGroupIds, useGroups } from '@/hooks/members';
import { useRefreshOnFocus } from '@/hooks/server';
import { useDateFormatter } from '@/hooks/time';
import { useReviewCounts } from '@/hooks/users';
import type { ScreenProps } from '@/lib/routes';

interface MenuRowProps {
  screen:
    | 'Cards'
    | 'Applicants'
    | 'Import'
    | 'GroupShifts'
    | 'Members'
    | 'Groups'
    | 'RegisterImport'
    | 'MoveMembers'
    | 'Officers';
  icon: IconName;
  title: string;
  detail: string;
  badgeCount?: number;
}

function MenuRow({ screen, icon, badgeCount, ...rowProps }: MenuRowProps) {
  const navigation = useNavigation();
  return (
    <LinkRow
      {...rowProps}
      leading={<IconTile icon={icon} />}
      trailing={<Badge count={badgeCount} />}
      onPress={() => navigation.navigate(screen)}
    />
  );
}

export function OfficerScreen({ navigation }: ScreenProps<'Officer'>) {
  const { t } = useTranslation();
  const timeFormat = useDateFormatter();
  const counts = useReviewCounts();
  const lastImport = usePastImports().data?.[0];
  const hasNoGroup = useGroups().data?.length === 0;
  const hasDuplicateGroups = useDuplicateGroupIds().size > 0;
  useRefreshOnFocus('members');

  const reviewSummary = counts?.totalCount
    ? t('officer.waiting', { count: counts.totalCount })
    : t('officer.nothingWaits');
  const cardsDetail = counts?.oldestCardRequestAt
    ? t('cards.oldestRequest', { day: timeFormat.date(counts.oldestCardRequestAt) })
    : t('cards.queueText');
  const importDetail = lastImport
    ? t('officer.lastImport', { date: timeFormat.date(lastImport.createdAt) })
    : t('imports.fromFile');

  return (
    <StackPage>
      <Scroll>
        <LargeTitle
          title={t('officer.title')}
          subtitle={counts ? reviewSummary : t('officer.role')}
        />
        {hasNoGroup && (
          <Notice
            text={t('register.createFirstGroup')}
            onPress={() => navigation.navigate('GroupForm', {})}
            className="mb-3"
          />
        )}
        {hasDuplicateGroups && (
          <Notice
            text={t('register.duplicateGroups')}
            onPress={() => navigation.navigate('Groups')}
            className="mb-3"
          />
        )}
        {Boolean(counts?.duplicateNumberCount) && (
          <Notice
            text={t('cards.duplicateNumbers')}
            onPress={() => navigation.navigate('Cards', { status: 'duplicate' })}
            className="mb-3"
          />
        )}
        <ScanBanner />
        <Section title={t('officer.queue')}>
          <RowCard stripe={Boolean(counts?.totalCount) && 'waiting'}>
            <MenuRow
              screen="Cards"
              icon="id-card-outline"
              title={t('cards.queue')}
              detail={cardsDetail}
              badgeCount={counts?.cardRequestCount}
            />
            <MenuRow
              screen="Applicants"
              icon="person-add-outline"
              title={t('members.applicants')}
              detail={t('members.applicantsText')}
              badgeCount={counts?.applicantCount}
            />
          </RowCard>
        </Section>
        <Section title={t('roster.title')}>
          <RowCard>
            <MenuRow
              screen="Import"
              icon="cloud-upload-outline"
              title={t('imports.title')}
              detail={importDetail}
            />
            <MenuRow
              screen="GroupShifts"
              icon="calendar-outline"
              title={t('roster.manage')}
              detail={t('roster.manageText')}
            />
          </RowCard>
        </Section>
        <Section title={t('register.title')}>
          <RowCard>
            <MenuRow
              screen="Members"
              icon="people-outline"
              title={t('register.members')}
              detail={t('register.membersText')}
            />
            <MenuRow
              screen="Groups"
              icon="business-outline"
              title={t('members.groups')}
              detail={t('register.groupsText')}
            />
            <MenuRow
              screen="RegisterImport"
              icon="document-attach-outline"
              title={t('registerImport.title')}
              detail={t('registerImport.menuText')}
            />
            <MenuRow
              screen="MoveMembers"
              icon="shuffle-outline"
              title={t('register.moveMembers')}
              detail={t('register.moveMembersText')}
            />
            <MenuRow
              screen="Officers"
              icon="shield-checkmark-outline"
              title={t('users.officers')}
              detail={t('users.officersText')}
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
