export const clubNotices = {
  news: {
    published: 'Club news: %{news}',
  },
};
