import { defineStrings } from '../../i18n';

export const homeStrings = defineStrings(
  'home',
  { morning: 'Morning, {{name}}', afternoon: 'Afternoon, {{name}}', evening: 'Evening, {{name}}' },
  { morning: 'Buen día, {{name}}', afternoon: 'Buenas tardes, {{name}}', evening: 'Buenas noches, {{name}}' },
);
