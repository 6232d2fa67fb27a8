import type { clubNotices as english } from '../../en/notices/club';

export const clubNotices: typeof english = {
  news: {
    published: 'Noticias del club: %{news}',
    urgent: 'Urgente: %{news}',
  },
  alert: {
    test: 'Esta es la prueba que has pedido. Lo urgente te llega por aquí',
  },
};
