export const clubNotices = {
  news: {
    published: 'Club news: %{news}',
    urgent: 'Urgent: %{news}',
  },
  alert: {
    test: 'This is the test that you asked for. Urgent things reach you this way',
  },
};
