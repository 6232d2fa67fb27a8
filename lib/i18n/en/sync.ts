export const sync = {
  updating: 'Updating…',
  saved: 'Your last change did go through',
  notSaved: 'Your last change did not go through. Try it again',
  clash: '%{field} was just changed by someone else',
  clashTo: '%{field} was just changed by someone else, to “%{value}”',
  useTheirs: 'Use theirs',
};
