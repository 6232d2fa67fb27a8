import type { Routes } from '@/server/lib/http/routes';
import { deleteNews, editNews, listNews, postNews, readNews } from '@/server/lib/news/posts';
import { newsEndpoints } from '@/types/news';

export function newsRoutes(routes: Routes) {
  routes.clubRead(newsEndpoints.list, listNews);
  routes.clubRead(newsEndpoints.get, readNews);
  routes.clubWrite(newsEndpoints.post, postNews);
  routes.clubWrite(newsEndpoints.edit, editNews);
  routes.clubWrite(newsEndpoints.remove, deleteNews);
}
