import { useTranslation } from 'react-i18next';
import { Article } from '@/components/news/article';
import { Scroll, StackPage } from '@/components/ui/page';
import { useLook } from '@/hooks/look';
import type { ScreenProps } from '@/lib/routes';

export function NewsScreen({ navigation, route }: ScreenProps<'News'>) {
  const { t } = useTranslation();
  const { item } = route.params;
  return (
    <StackPage title={t(`news.${item.kind}Tab`)}>
      <Scroll>
        <Article
          item={item}
          locale={useLook().locale}
          onImage={(index) => navigation.navigate('Photos', { imageKeys: item.imageKeys, index })}
        />
      </Scroll>
    </StackPage>
  );
}
