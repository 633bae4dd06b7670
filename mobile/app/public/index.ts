import { AboutScreen } from './about';
import { ActivityScreen } from './activity';
import { NewsScreen } from './news';
import { PhotosScreen } from './photos';

export const publicScreens = {
  About: AboutScreen,
  Activity: ActivityScreen,
  News: NewsScreen,
  Photos: PhotosScreen,
};
