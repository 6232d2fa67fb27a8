export const courtErrors = {
  court_limit: 'A club can have up to %{max} courts',
  court_name_taken: 'Another court already has that name',
  court_needed: 'Choose one court, or all courts',
  no_active_court: 'The club has no court in use',
  court_closed: 'That court is closed at that time',
  club_limit: 'One account can create up to %{max} clubs. Close one first',
  no_outdoor_court: 'The club has no outdoor court in use',
  more_bookings_hit: 'More bookings are affected than were shown. Look at the list again',
  block_too_long: 'A block can last up to %{days} days',
  repeat_too_long: 'It can repeat for up to %{weeks} weeks',
  repeat_before_start: 'The last day cannot be before the first',
};
