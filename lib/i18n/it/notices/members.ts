import type { memberNotices as english } from '../../en/notices/members';

export const memberNotices: typeof english = {
  membership: {
    requested: '%{actor} chiede di entrare in %{club}',
    approved: 'Ora fai parte di %{club}! La tua richiesta è stata approvata',
    promoted: 'Ora sei admin di %{club}',
    demoted: 'Non sei più admin di %{club}. Resti membro del club',
    rejected: '%{club} non ha accettato la tua richiesta',
    removed: 'Un admin ha chiuso la tua iscrizione a %{club}. Le tue prenotazioni lì sono annullate',
  },
};
