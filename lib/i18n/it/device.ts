import type { mediaErrors as englishErrors } from '@/types/errors/media';

import type { device as english } from '../en/device';

export const device: typeof english = {
  offline: {
    today: 'Offline – ultimo aggiornamento %{time}',
    earlier: 'Offline – ultimo aggiornamento %{time}, %{date}',
    nothingSaved: 'Offline – ancora nessun dato salvato',
  },
  openSettings: 'Apri Impostazioni',
  theme: {
    title: 'Tema',
    hint: 'Quello chiaro si legge meglio al sole.',
    dark: 'Scuro',
    light: 'Chiaro',
    system: 'Sistema',
  },
  photo: {
    title: 'Foto del profilo',
    change: 'Cambia la tua foto del profilo',
    choose: 'Scegli una foto',
    take: 'Scatta una foto',
    remove: 'Rimuovi la foto',
    saved: 'Foto salvata',
    removed: 'Foto rimossa',
  },
  logo: {
    title: 'Logo del club',
    hint: 'Appare nella Home, nella pagina di iscrizione e sul poster.',
    change: 'Cambia il logo del club',
    remove: 'Rimuovi il logo',
    saved: 'Logo salvato',
    removed: 'Logo rimosso',
  },
  denied: {
    library:
      'L’app non ha accesso alle tue foto, quindi non è cambiato nulla. Consentilo nelle Impostazioni per sceglierne una.',
    camera:
      'L’app non ha accesso alla fotocamera, quindi non è cambiato nulla. Consentilo nelle Impostazioni per scattare una foto.',
  },
  push: {
    denied:
      'Le notifiche sono disattivate su questo telefono: promemoria e inviti arrivano solo nella tua casella.',
    channel: 'Attività del club',
  },
  crash: {
    title: 'Palla in rete',
    message: 'Qualcosa è andato storto in questa schermata. Le tue prenotazioni e partite sono al sicuro.',
  },
};

export const mediaErrors: typeof englishErrors = {
  server_not_set: 'Questa versione dell’app non ha un indirizzo sicuro (HTTPS) per il server',
  not_an_image: 'Quel file non è un’immagine leggibile. Scegli un JPEG, PNG o WebP',
  picture_limit: 'Un club può aggiungere %{max} immagini al giorno. Riprova domani',
  image_too_large: 'L’immagine è troppo grande: il limite è di %{megabytes} MB',
  image_too_many_pixels: 'L’immagine è troppo grande: il limite è di %{megapixels} megapixel',
};
