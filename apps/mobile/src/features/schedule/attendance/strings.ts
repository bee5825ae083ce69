import { defineStrings } from '../../../i18n';

export const attendanceStrings = defineStrings(
  'attendance',
  {
    title: 'On site now',
    presentCount: '{{presentCount}} of {{dueCount}}',
    clocked_in: 'In',
    on_break: 'Break',
    late: 'Late',
    expected: 'Due',
    clocked_in_since: 'Clocked in at {{time}}',
    on_break_since: 'On break since {{time}}',
    late_since: 'Shift started at {{time}}',
    expected_since: 'Shift starts at {{time}}',
    empty: 'Nobody is on the clock or due in',
  },
  {
    title: 'En la sucursal ahora',
    presentCount: '{{presentCount}} de {{dueCount}}',
    clocked_in: 'Aquí',
    on_break: 'Descanso',
    late: 'Tarde',
    expected: 'Pronto',
    clocked_in_since: 'Entrada: {{time}}',
    on_break_since: 'En descanso desde {{time}}',
    late_since: 'Turno: {{time}}',
    expected_since: 'Turno: {{time}}',
    empty: 'Nadie está trabajando ni por llegar',
  },
);
