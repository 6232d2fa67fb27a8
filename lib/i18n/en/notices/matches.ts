export const matchNotices = {
  match: {
    toConfirm: '%{actor} recorded a match against you. Is the score right?',
    confirmed: 'Your match is confirmed. See how your rating moved',
    disputed: '%{actor} disputed your match. An admin will decide',
    toRule: 'A disputed match waits for your ruling',
    voided: 'One of your matches is void and does not count',
  },
};
