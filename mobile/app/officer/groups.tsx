import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { StackPage } from '@/components/ui/page';
import { LinkRow } from '@/components/ui/row';
import { SearchedList } from '@/components/ui/searched-list';
import { Section } from '@/components/ui/section';
import { EmptyState } from '@/components/ui/states';
import { useDuplicateGroupIds, useGroupSearch } from '@/hooks/members';
import { groupTitle } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>) {
  const { t } = useTranslation();
  const listProps = useGroupSearch();
  const duplicateIds = useDuplicateGroupIds();
  const groupCount = listProps.query.data?.length ?? 0;
  const footer = (
    <Button
      icon="add"
      label={t('register.addGroup')}
      onPress={() => navigation.navigate('GroupForm', {})}
    />
  );

  return (
    <StackPage title={t('members.groups')} footer={footer}>
      <SearchedList
        {...listProps}
        listHeader={
          groupCount > 0 ? (
            <Section first title={t('members.groupCount', { count: groupCount })} />
          ) : undefined
        }
        empty={
          <EmptyState
            icon="business-outline"
            title={t('register.noGroup')}
            text={t('register.groupDefinition')}
          />
        }
        draw={(group) => (
          <LinkRow
            title={groupTitle(group)}
            titleAccessory={
              duplicateIds.has(group.id) && (
                <Chip tint="gold" icon="alert-circle" label={t('register.duplicate')} />
              )
            }
            detail={group.hospital}
            leading={<IconTile icon="people-outline" />}
            onPress={() => navigation.navigate('GroupForm', { group })}
          />
        )}
      />
    </StackPage>
  );
}
