import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  settings: 'Ajustes',
  account: 'Cuenta',
  schedule: 'Mi agenda',
  connections: 'Contactos',
  invitations: 'Invitaciones',
  teams: 'Equipos',
  more: 'Más',
  switchClub: 'Cambiar de club o unirse a otro',
  nameAndLevel: 'Nombre y nivel',
  appearance: 'Apariencia',
  accent: 'Colores',
  accents: {
    sand: 'Arena',
    tide: 'Marea',
    palm: 'Palmera',
    coral: 'Coral',
  },
  otherMembers: 'Otros miembros',
  connectionsOnly: 'Invitaciones solo de contactos',
  connectionsOnlyHint: 'Los demás aún pueden pedirte conectar',
  blocked: 'Miembros bloqueados',
  about: 'Tus datos y las condiciones',
  password: {
    change: 'Cambiar contraseña',
    set: 'Crear una contraseña',
    current: 'Contraseña actual',
    currentHint: '¿No la recuerdas? Cierra sesión y elige «¿Has olvidado la contraseña?».',
    new: 'Nueva contraseña',
    effect: 'Se cerrará la sesión en tus otros dispositivos.',
    dropped:
      'Tu dirección ya está confirmada. Hemos quitado la contraseña anterior y cerrado las demás sesiones, por si no eran tuyas. Crea una nueva o sigue usando códigos.',
    skip: 'Ahora no',
    saved: 'Contraseña guardada',
  },
  email: {
    title: 'Confirmar tu correo',
    intro: 'Demuestra que %{email} es tuyo. Así conservarás la contraseña cuando entres con un código.',
    confirm: 'Confirmar',
    confirmed: 'Tu correo está confirmado',
  },
};
