import type { mediaErrors as englishErrors } from '@/types/errors/media';

import type { device as english } from '../en/device';

export const device: typeof english = {
  offline: {
    today: 'Sin conexión – última actualización %{time}',
    earlier: 'Sin conexión – última actualización %{time}, %{date}',
    nothingSaved: 'Sin conexión – aún no hay nada guardado',
  },
  openSettings: 'Abrir Ajustes',
  theme: {
    title: 'Tema',
    hint: 'El claro se lee mejor al sol.',
    dark: 'Oscuro',
    light: 'Claro',
    system: 'Sistema',
  },
  photo: {
    title: 'Foto de perfil',
    change: 'Cambiar tu foto de perfil',
    choose: 'Elegir una foto',
    take: 'Hacer una foto',
    remove: 'Quitar la foto',
    saved: 'Foto guardada',
    removed: 'Foto quitada',
  },
  logo: {
    title: 'Logo del club',
    hint: 'Aparece en Inicio, en la página para unirse y en el cartel.',
    change: 'Cambiar el logo del club',
    remove: 'Quitar el logo',
    saved: 'Logo guardado',
    removed: 'Logo quitado',
  },
  denied: {
    library:
      'La app no tiene acceso a tus fotos, así que no ha cambiado nada. Permítelo en Ajustes para elegir una.',
    camera:
      'La app no tiene acceso a la cámara, así que no ha cambiado nada. Permítelo en Ajustes para hacer una foto.',
  },
  push: {
    denied:
      'Las notificaciones están desactivadas en este móvil: los recordatorios y las invitaciones solo llegan a tu bandeja.',
    channel: 'Actividad del club',
  },
  crash: {
    title: 'Bola a la red',
    message: 'Algo ha fallado en esta pantalla. Tus reservas y partidos están a salvo.',
  },
};

export const mediaErrors: typeof englishErrors = {
  server_not_set: 'Esta versión de la app no tiene una dirección de servidor segura (HTTPS)',
  not_an_image: 'Ese archivo no es una imagen que se pueda leer. Elige un JPEG, PNG o WebP',
  picture_limit: 'Un club puede añadir %{max} imágenes al día. Vuelve a intentarlo mañana',
  image_too_large: 'La imagen es demasiado grande: el límite es de %{megabytes} MB',
  image_too_many_pixels: 'La imagen es demasiado grande: el límite es de %{megapixels} megapíxeles',
};
