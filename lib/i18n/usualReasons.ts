import type { Language } from '@/types/people';

const en = {
  rain: 'Rain',
  storm: 'Storm',
  heat: 'Heat',
  upkeep: 'Maintenance',
  training: 'Training',
  tournament: 'Tournament',
};

/** The reasons that the app offers for a block. Every reader needs all the languages, to know one by its text. */
export const usualReasons: Record<Language, typeof en> = {
  en,
  es: {
    rain: 'Lluvia',
    storm: 'Tormenta',
    heat: 'Calor',
    upkeep: 'Mantenimiento',
    training: 'Entrenamiento',
    tournament: 'Torneo',
  },
  it: {
    rain: 'Pioggia',
    storm: 'Temporale',
    heat: 'Caldo',
    upkeep: 'Manutenzione',
    training: 'Allenamento',
    tournament: 'Torneo',
  },
};

const isKey = (key: string): key is keyof typeof en => key in en;

/** Which of them this is, whatever the language of the admin who picked it. */
export const usualReason = (text: string) =>
  Object.keys(en)
    .filter(isKey)
    .find((key) => Object.values(usualReasons).some((reasons) => reasons[key] === text));
