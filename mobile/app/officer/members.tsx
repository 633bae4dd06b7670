import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberFilters, type MemberFilterValues } from '@/components/members/member-filters';
import { MemberRow } from '@/components/members/member-row';
import { IconButton } from '@/components/ui/button';
import { StackPage } from '@/components/ui/page';
import { SearchedList } from '@/components/ui/searched-list';
import { EmptyState } from '@/components/ui/states';
import { useMemberSearch } from '@/hooks/register';
import type { ScreenProps } from '@/lib/routes';

export function MembersScreen({ navigation, route }: ScreenProps<'Members'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<MemberFilterValues>({ groupId: route.params?.groupId });
  const listProps = useMemberSearch(filter);
  const isFiltered = Boolean(filter.groupId ?? filter.account);

  const addAction = {
    label: t('register.addMember'),
    onPress: () => navigation.navigate('MemberForm', { groupId: filter.groupId }),
  };
  const emptyRegister = (
    <EmptyState
      icon="people-outline"
      title={t('register.noMember')}
      text={t('register.noMemberText')}
      action={{
        label: t('registerImport.title'),
        onPress: () => navigation.navigate('RegisterImport'),
      }}
    />
  );

  return (
    <StackPage
      title={t('register.members')}
      action={<IconButton icon="person-add-outline" tone="primaryText" {...addAction} />}
    >
      <MemberFilters filter={filter} onChange={setFilter} />
      <SearchedList
        {...listProps}
        empty={isFiltered ? undefined : emptyRegister}
        draw={(member) => <MemberRow member={member} showsGroup={!filter.groupId} />}
      />
    </StackPage>
  );
}
