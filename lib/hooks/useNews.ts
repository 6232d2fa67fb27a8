import { newsEndpoints } from '@/types/endpoints/news';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

export const useNewsFeed = () => usePagedRead(newsEndpoints.list, { limit: 10 });
export const usePinnedNews = () => usePagedRead(newsEndpoints.list, { pinned: true, limit: 3 }).items;
export const useNewsPost = (newsId: string) => useRead(newsEndpoints.get, { newsId });

export const usePostNews = () => useWrite(newsEndpoints.post);
export const useEditNews = () => useWrite(newsEndpoints.edit);
export const useDeleteNews = (onSuccess?: () => void) => useWrite(newsEndpoints.remove, { onSuccess });
