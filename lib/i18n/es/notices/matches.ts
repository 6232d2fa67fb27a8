import type { matchNotices as english } from '../../en/notices/matches';

export const matchNotices: typeof english = {
  match: {
    toConfirm: '%{actor} te ha registrado un %{score} contra %{opponents} (%{played}). ¿Es correcto?',
    recorded: '%{actor} te ha registrado un %{score} contra %{opponents} (%{played})',
    confirmed: 'Tu %{score} contra %{opponents} (%{played}) está confirmado',
    disputed: '%{actor} ha impugnado %{sides}, %{score} (%{played}). Decidirá un admin',
    referred:
      'Un admin decidirá sobre tu %{score} contra %{opponents} (%{played}), porque se dio de baja a un miembro',
    toRule: '%{sides}, %{score} (%{played}) espera tu decisión',
    voided: '%{sides}, %{score} (%{played}) está anulado y no cuenta',
    reminder: 'Tu %{score} contra %{opponents} (%{played}) se confirma solo el %{when}. ¿Es correcto?',
  },
  rotation: {
    toConfirm: 'Ya hay resultados de tu rotación del %{when}. Revisa tus partidos y confírmalos',
    played: 'Ya hay resultados de tu rotación del %{when}',
    reminder: 'Tus partidos de la rotación se confirman solos a partir del %{when}. ¿Son correctos?',
  },
  result: { asked: '¿Cómo fue en %{court}, %{when}? Registra el resultado' },
};
