export const memberNotices = {
  membership: {
    requested: '%{actor} asks to join %{club}',
    approved: 'Welcome to %{club}! Your request was approved',
    promoted: 'You are now an admin of %{club}',
  },
};
