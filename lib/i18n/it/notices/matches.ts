import type { matchNotices as english } from '../../en/notices/matches';

export const matchNotices: typeof english = {
  match: {
    toConfirm: '%{actor} ha registrato per te un %{score} contro %{opponents} (%{played}). È corretto?',
    recorded: '%{actor} ha registrato per te un %{score} contro %{opponents} (%{played})',
    confirmed: 'Il tuo %{score} contro %{opponents} (%{played}) è confermato',
    disputed: '%{actor} ha contestato %{sides}, %{score} (%{played}). Deciderà un admin',
    referred:
      'Un admin deciderà sul tuo %{score} contro %{opponents} (%{played}), perché un membro è stato rimosso',
    toRule: '%{sides}, %{score} (%{played}) attende la tua decisione',
    voided: '%{sides}, %{score} (%{played}) è annullata e non conta',
    reminder: 'Il tuo %{score} contro %{opponents} (%{played}) si conferma da solo %{when}. È corretto?',
  },
  rotation: {
    toConfirm: 'Arrivano i punteggi della tua rotazione di %{when}. Controlla le tue partite e confermale',
    played: 'Arrivano i punteggi della tua rotazione di %{when}',
    reminder: 'Le tue partite della rotazione si confermano da sole da %{when}. I punteggi sono corretti?',
  },
  result: { asked: 'Com’è andata su %{court}, %{when}? Registra il risultato' },
};
