import { defineScreenshots } from '../support/screenshot-test';

defineScreenshots('more', [
  { name: 'staff', route: '/more', member: 'ana', hasDark: true },
  { name: 'staff-spanish', route: '/more', member: 'maria', language: 'es' },
  { name: 'owner', route: '/more', member: 'olivia', height: 1700 },
  { name: 'sign-out', hasLargeText: true, route: '/more', member: 'ana', act: (phone) => phone.press('Sign out') },
]);

defineScreenshots('profile', [
  { name: 'profile', route: '/profile', member: 'ana', hasDark: true },
  { name: 'profile-spanish', route: '/profile', member: 'maria', language: 'es' },
  {
    name: 'photo-offline',
    route: '/profile',
    member: 'ana',
    state: 'offline',
    act: (phone) => phone.press('Take photo'),
  },
  { name: 'phone', hasLargeText: true, route: '/profile', member: 'ana', act: (phone) => phone.press(/^Phone/) },
  { name: 'password', route: '/profile/password', member: 'ana' },
  {
    name: 'password-invalid',
    route: '/profile/password',
    member: 'ana',
    act: (phone) => phone.press('Change password'),
  },
  { name: 'lock', route: '/profile/lock', member: 'ana' },
  { name: 'pin', route: '/profile/pin', member: 'ana' },
  { name: 'directory', route: '/directory', member: 'ana', hasDark: true },
  { name: 'directory-spanish', route: '/directory', member: 'maria', language: 'es' },
]);
