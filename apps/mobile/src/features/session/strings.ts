import { defineStrings } from '../../i18n';

export const sessionStrings = defineStrings(
  'session',
  {
    switchSite: 'Switch site',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'You’ll need your e-mail and password to sign in again.',
    signOutPending_one: '{{count}} change hasn’t been sent. It stays on this phone and sends when you sign in again.',
    signOutPending_other:
      '{{count}} changes haven’t been sent. They stay on this phone and send when you sign in again.',
  },
  {
    switchSite: 'Cambiar de sucursal',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    signOutMessage: 'Necesitarás tu correo y contraseña para volver a entrar.',
    signOutPending_one: 'Falta enviar {{count}} cambio. Se queda en este teléfono y se envía cuando vuelvas a entrar.',
    signOutPending_other:
      'Falta enviar {{count}} cambios. Se quedan en este teléfono y se envían cuando vuelvas a entrar.',
  },
);
