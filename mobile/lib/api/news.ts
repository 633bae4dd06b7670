import {
  newsItem,
  newsList,
  type NewsFilter,
  type NewsInput,
  type NewsItem,
} from '@tanawub/shared/news';
import type { Api } from './client';
import { publishingAt } from './publishing';

export const getNews = async (api: Api, filter: NewsFilter) =>
  (await api.get(newsList, '/news', filter)).news;

export const getNewsItem = (api: Api, id: string) => api.get(newsItem, `/news/${id}`);

export const newsWrites = publishingAt<NewsItem, NewsInput>('/news', newsItem);
