import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newsKinds } from '@tanawub/shared/news';
import { newsIcons } from '../news/feed';
import { IconTile } from '../ui/avatar';
import { Card } from '../ui/card';
import type { IconName } from '../ui/icon';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';

export function PublishTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const tile = (icon: IconName, label: string, onPress: () => void) => (
    <Touch key={label} onPress={onPress} className="min-w-[48.6%] grow">
      <Card className="min-h-[68px] min-w-40 flex-row items-center gap-2.5 px-3">
        <IconTile icon={icon} />
        <Text weight="medium">{label}</Text>
      </Card>
    </Touch>
  );

  return (
    <View className="flex-row flex-wrap gap-2">
      {newsKinds.map((kind) =>
        tile(newsIcons[kind], t(`news.${kind}Tab`), () =>
          navigation.navigate('PublishedNews', { kind }),
        ),
      )}
      {tile('people-outline', t('activities.title'), () =>
        navigation.navigate('PublishedActivities'),
      )}
      {tile('document-text-outline', t('documents.title'), () =>
        navigation.navigate('PublishedDocuments'),
      )}
      {tile('information-circle-outline', t('association.about'), () =>
        navigation.navigate('AssociationForm'),
      )}
    </View>
  );
}
