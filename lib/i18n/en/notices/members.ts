export const memberNotices = {
  membership: {
    requested: '%{actor} asks to join %{club}',
    approved: 'Welcome to %{club}! Your request was approved',
    promoted: 'You are now an admin of %{club}',
    demoted: 'You are no longer an admin of %{club}. You are still a member',
    rejected: '%{club} did not accept your request to join',
    removed: 'An admin ended your membership of %{club}. Your bookings there are cancelled',
  },
};
