import { likelyLanguage } from './likelyLanguage';

/** They stand here, since the script that failed may be the language's. */
const TEXTS = {
  en: { message: 'The app did not load. Check your connection.', retry: 'Try again' },
  es: { message: 'La app no se ha cargado. Comprueba tu conexión.', retry: 'Reintentar' },
  it: { message: "L'app non si è caricata. Controlla la connessione.", retry: 'Riprova' },
};

export function showStartFailure() {
  const language = likelyLanguage();
  const { message, retry } = TEXTS[language];
  const notice = Object.assign(document.createElement('div'), {
    id: 'start-failure',
    role: 'alert',
    lang: language,
  });
  const onclick = () => location.reload();
  notice.append(message, Object.assign(document.createElement('button'), { textContent: retry, onclick }));
  document.body.append(notice);
}
