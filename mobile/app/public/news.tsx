import { useTranslation } from 'react-i18next';
import { Article } from '@/components/news/article';
import { Scroll, StackPage } from '@/components/ui/page';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useNewsItem } from '@/hooks/news';
import { useRefreshOnFocus } from '@/hooks/server';
import type { ScreenProps } from '@/lib/routes';

export function NewsScreen({ navigation, route }: ScreenProps<'News'>) {
  const { t } = useTranslation();
  const query = useNewsItem(route.params.newsId);
  useRefreshOnFocus('news');

  return (
    <StackPage title={t(`news.${query.data?.kind ?? 'announcement'}Tab`)}>
      <Loaded query={query}>
        {(item) =>
          item ? (
            <Scroll>
              <Article
                item={item}
                onOpenImage={(index) =>
                  navigation.navigate('Photos', { imageKeys: item.imageKeys, index })
                }
              />
            </Scroll>
          ) : (
            <EmptyState icon="newspaper-outline" title={t('publish.gone')} />
          )
        }
      </Loaded>
    </StackPage>
  );
}
