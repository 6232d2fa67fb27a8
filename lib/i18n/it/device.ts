import type { mediaErrors as englishErrors } from '@/types/errors/media';

import type { device as english } from '../en/device';

export const device: typeof english = {};

export const mediaErrors: typeof englishErrors = {
  server_not_set: 'Questa versione dell’app non ha un indirizzo sicuro (HTTPS) per il server',
  not_an_image: 'Quel file non è un’immagine leggibile. Scegli un JPEG, PNG o WebP',
  image_too_large: 'L’immagine è troppo grande: il limite è di %{megabytes} MB',
  image_too_many_pixels: 'L’immagine è troppo grande: il limite è di %{megapixels} megapixel',
};
