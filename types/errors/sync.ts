export const syncErrors = {
  outcome_unknown:
    'The connection was lost before the answer came. Once it is back, you will see whether this went through',
  changed_since: 'That went through, but it has been changed since. Check how it stands now',
  changed_meanwhile: 'Someone changed this while you were editing. Saving replaces their change with yours',
};
