import { defineStrings } from '../../../i18n';

export const availabilityStrings = defineStrings(
  'availability',
  {
    title: 'Availability',
    explanation:
      'Tap a day to set when you can work. Your manager is warned before scheduling you outside these hours.',
    allDay: 'All day',
    hours: 'Certain hours',
    unavailable: 'Unavailable',
    question: 'When can you work?',
    from: 'From',
    until: 'Until',
    endsNextDay: 'Next day',
    addWindow: 'Add more hours',
    removeWindow: 'Remove {{hours}}',
    copyTo: 'Copy to other days',
    saved: 'Availability saved',
  },
  {
    title: 'Disponibilidad',
    explanation: 'Toca un día para indicar cuándo puedes trabajar. Tu gerente verá un aviso si te asigna otras horas.',
    allDay: 'Todo el día',
    hours: 'Ciertas horas',
    unavailable: 'No disponible',
    question: '¿Cuándo puedes trabajar?',
    from: 'Desde',
    until: 'Hasta',
    endsNextDay: 'Día siguiente',
    addWindow: 'Agregar más horas',
    removeWindow: 'Quitar {{hours}}',
    copyTo: 'Copiar a otros días',
    saved: 'Disponibilidad guardada',
  },
);
