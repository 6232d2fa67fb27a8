import type { socialNotices as english } from '../../en/notices/social';

export const socialNotices: typeof english = {
  connection: {
    requested: '%{actor} vuole aggiungerti ai contatti',
    accepted: '%{actor} ora è tra i tuoi contatti',
  },
  member: {
    reported: 'C’è una segnalazione su %{user} da esaminare',
  },
  invitation: {
    received: '%{actor} ti invita a giocare %{when}',
    accepted: '%{actor} ha accettato il tuo invito per %{when}',
    declined: '%{actor} non può giocare %{when}',
    withdrawn: 'L’invito a giocare %{when} è stato ritirato',
    timesOffered: '%{actor} ti invita a giocare. Spunta gli orari che ti vanno bene',
    nudged: '%{actor} aspetta la tua risposta per %{when}',
    nudgedForTimes: '%{actor} aspetta di sapere quali orari ti vanno bene',
    moved: 'La partita per cui hai un invito passa da %{formerWhen} a %{when}',
    timeFixed: 'La partita per cui hai un invito è fissata per %{when}',
    placeFree: 'Si è liberato un posto per te, %{when}',
    timeMissed: 'La partita è stata fissata per %{when} e si gioca senza di te',
    standby: '%{actor} è in riserva per %{when}',
    ticked: '%{actor} ha spuntato gli orari possibili',
    courtBooked: '%{actor} ha prenotato il campo per la vostra partita, %{when}',
  },
  agreedMatch: {
    reminder: 'Promemoria: la vostra partita di %{when} non ha ancora un campo',
    joined: '%{actor} gioca nella vostra partita, %{when}',
    left: '%{user} ha lasciato la vostra partita di %{when}. Invita qualcun altro',
    timeFixed: 'La vostra partita è fissata per %{when}',
    moved: '%{actor} ha prenotato %{court} e ha spostato la vostra partita da %{formerWhen} a %{when}',
  },
  team: {
    invited: '%{actor} ti invita nella squadra %{team}',
    joined: '%{actor} ora fa parte della squadra %{team}',
    removed: 'Non fai più parte della squadra %{team}',
    captained: 'Ora guidi tu la squadra %{team}',
    deleted: 'La tua squadra con %{actor} è stata eliminata',
  },
};
