import { defineStrings } from '../../i18n';

export const reportStrings = defineStrings(
  'reports',
  {
    date: 'Date',
    time: 'Time',
    photos: 'Photos',
    whatHappened: 'What happened',
    timeline: 'Timeline',
    draftSaved: 'draft saved',
    discardDraft: 'Discard draft',
    discardTitle: 'Discard this draft?',
    discardMessage: 'Everything you entered, including its photos, will be removed.',
  },
  {
    date: 'Fecha',
    time: 'Hora',
    photos: 'Fotos',
    whatHappened: 'Qué pasó',
    timeline: 'Historial',
    draftSaved: 'guardado',
    discardDraft: 'Descartar borrador',
    discardTitle: '¿Descartar este borrador?',
    discardMessage: 'Se quitará todo lo que escribiste, incluidas las fotos.',
  },
);
