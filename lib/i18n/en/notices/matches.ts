export const matchNotices = {
  match: {
    toConfirm: '%{actor} recorded %{score} for you against %{opponents} (%{played}). Is that right?',
    recorded: '%{actor} recorded %{score} for you against %{opponents} (%{played})',
    confirmed: 'Your %{score} against %{opponents} (%{played}) is confirmed',
    disputed: '%{actor} disputed %{sides}, %{score} (%{played}). An admin will decide',
    referred:
      'An admin will decide on your %{score} against %{opponents} (%{played}), as a member was removed',
    toRule: '%{sides}, %{score} (%{played}) waits for your ruling',
    voided: '%{sides}, %{score} (%{played}) is void and does not count',
    reminder: 'Your %{score} against %{opponents} (%{played}) confirms itself on %{when}. Is it right?',
  },
  rotation: {
    toConfirm: 'Scores are coming in from your rotation of %{when}. Check your games and confirm them',
    played: 'Scores are coming in from your rotation of %{when}',
    reminder: 'Your rotation games confirm themselves from %{when}. Are the scores right?',
  },
  result: { asked: 'How did it go on %{court}, %{when}? Record the result' },
};
