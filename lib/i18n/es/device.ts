import type { mediaErrors as englishErrors } from '@/types/errors/media';

import type { device as english } from '../en/device';

export const device: typeof english = {};

export const mediaErrors: typeof englishErrors = {
  server_not_set: 'Esta versión de la app no tiene una dirección de servidor segura (HTTPS)',
  not_an_image: 'Ese archivo no es una imagen que se pueda leer. Elige un JPEG, PNG o WebP',
  image_too_large: 'La imagen es demasiado grande: el límite es de %{megabytes} MB',
  image_too_many_pixels: 'La imagen es demasiado grande: el límite es de %{megapixels} megapíxeles',
};
