import type { clubNotices as english } from '../../en/notices/club';

export const clubNotices: typeof english = {
  news: {
    published: 'Novità dal club: %{news}',
    urgent: 'Urgente: %{news}',
  },
  alert: {
    test: 'Questa è la prova che hai chiesto. Le cose urgenti ti arrivano così',
  },
};
