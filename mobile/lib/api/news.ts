import {
  newsItem,
  newsList,
  type NewsEdit,
  type NewsFilter,
  type NewsItem,
} from '@tanawub/shared/news';
import type { Api } from './client';
import { createPublishingEndpoints } from './publishing';

export const getNews = async (api: Api, filter: NewsFilter) =>
  (await api.get(newsList, '/news', filter)).news;

export const newsEndpoints = createPublishingEndpoints<NewsItem, NewsEdit>('/news', newsItem);
