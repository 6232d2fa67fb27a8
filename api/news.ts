import { deleteNews, editNews, listNews, postNews, readNews } from '@/server/lib/features/news';
import type { Routes } from '@/server/lib/platform/http/routes';
import { newsEndpoints } from '@/types/endpoints/news';

export function newsRoutes(routes: Routes) {
  routes.clubRead(newsEndpoints.list, listNews);
  routes.clubRead(newsEndpoints.get, readNews);
  routes.clubWrite(newsEndpoints.post, postNews);
  routes.clubWrite(newsEndpoints.edit, editNews);
  routes.clubWrite(newsEndpoints.remove, deleteNews);
}
