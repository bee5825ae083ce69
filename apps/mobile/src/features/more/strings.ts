import { defineStrings } from '../../i18n';

export const moreStrings = defineStrings(
  'more',
  { work: 'Work', manage: 'Manage', admin: 'Admin', account: 'Settings', profileHint: 'Opens your profile' },
  { work: 'Trabajo', manage: 'Gestión', admin: 'Administración', account: 'Ajustes', profileHint: 'Abre tu perfil' },
);
