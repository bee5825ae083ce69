import { defineStrings } from '../../i18n';

export const outboxStrings = defineStrings(
  'outbox',
  {
    title: 'Unsent changes',
    empty: 'Everything is sent',
    emptyDetail: 'What you do without signal waits here, and sends by itself.',
    failed: 'Not saved',
    waiting: 'Waiting to send',
    sendNow: 'Send now',
    dismiss: 'Delete',
    dismissTitle: 'Delete this change?',
    dismissMessage: 'It was never saved, and it will be removed from this phone.',
    dismissPunchTitle: 'Delete this punch?',
    dismissPunchMessage:
      'This is the only record of these hours worked. Show it to your manager first, or they may not be paid.',
    photoCount_one: '{{count}} photo',
    photoCount_other: '{{count}} photos',
  },
  {
    title: 'Cambios sin enviar',
    empty: 'Todo está enviado',
    emptyDetail: 'Lo que hagas sin señal espera aquí y se envía solo.',
    failed: 'No se guardó',
    waiting: 'Por enviar',
    sendNow: 'Enviar ahora',
    dismiss: 'Eliminar',
    dismissTitle: '¿Eliminar este cambio?',
    dismissMessage: 'Nunca se guardó y se quitará de este teléfono.',
    dismissPunchTitle: '¿Eliminar este registro?',
    dismissPunchMessage:
      'Es el único registro de estas horas trabajadas. Muéstraselo antes a tu gerente, o podrían no pagarse.',
    photoCount_one: '{{count}} foto',
    photoCount_other: '{{count}} fotos',
  },
);
