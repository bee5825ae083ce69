import {
  ERASED_DATA_DESCRIPTIONS,
  formatDate,
  RESET_CODE_LIFETIME_MINUTES,
  RETAINED_DATA_DESCRIPTIONS,
  type DataDescription,
  type Language,
  type LocalizedText,
} from '@car-wash/domain';
import type { MailContent } from '../../mail/compose-mail';

export interface RequestSummary {
  memberName: string;
  dueDate: string;
}

/** The title of the owner's notification, and the subject of their mail. */
export function getOwnerHeadline({ memberName, dueDate }: RequestSummary, isReminder: boolean): LocalizedText {
  const date = { en: formatDate(dueDate, 'monthDay', 'en'), es: formatDate(dueDate, 'monthDay', 'es') };
  return isReminder
    ? {
        en: `Reminder: the deletion request from ${memberName} is still open. Due ${date.en}`,
        es: `Recordatorio: la solicitud de eliminación de ${memberName} sigue abierta. Fecha límite: ${date.es}`,
      }
    : {
        en: `${memberName} asks you to delete their data by ${date.en}`,
        es: `${memberName} pide que elimines sus datos. Fecha límite: ${date.es}`,
      };
}

export function getOwnerMailContent(
  language: Language,
  request: RequestSummary & { workspaceName: string },
  isReminder: boolean,
): MailContent {
  const { memberName, workspaceName } = request;
  const dueDate = formatDate(request.dueDate, 'full', language);
  const paragraphs = {
    en: [
      `${memberName} asked ${workspaceName} to delete their personal data. The due date is ${dueDate}.`,
      'In the app, open More, then Deletion requests. Hours worked, incidents and claims stay in your records.',
    ],
    es: [
      `${memberName} pidió a ${workspaceName} que elimine sus datos personales. La fecha límite es el ${dueDate}.`,
      'En la app, abre Más y luego Solicitudes de eliminación. Las horas, los incidentes y los reclamos se conservan.',
    ],
  }[language];
  return { subject: getOwnerHeadline(request, isReminder)[language], paragraphs };
}

export function getCodeMailContent(language: Language, code: string): MailContent {
  return {
    en: {
      subject: 'Your code to request deletion',
      paragraphs: ['Enter this code on the web page to ask for your data to be deleted.'],
      code,
      footnote: `The code expires in ${RESET_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this message: nothing is deleted without it.`,
    },
    es: {
      subject: 'Tu código para solicitar la eliminación',
      paragraphs: ['Escribe este código en la página web para pedir que se eliminen tus datos.'],
      code,
      footnote: `El código vence en ${RESET_CODE_LIFETIME_MINUTES} minutos. Si no lo pediste, ignora este mensaje: sin él no se elimina nada.`,
    },
  }[language];
}

export function getNoticeMailContent(language: Language, workspaceName: string): MailContent {
  const formatItems = (descriptions: Record<string, DataDescription>): string[] =>
    Object.values(descriptions).map(({ title, detail }) => `• ${title[language]}: ${detail[language]}`);
  const text = {
    en: {
      subject: `${workspaceName} deleted your data`,
      erased: `As you asked, ${workspaceName} erased this from Car Wash Staff:`,
      retained: 'Your employer must keep:',
      footnote: 'Uninstall the app to remove what is left on your phone. For questions, contact your employer.',
    },
    es: {
      subject: `${workspaceName} eliminó tus datos`,
      erased: `Como pediste, ${workspaceName} borró esto de Car Wash Staff:`,
      retained: 'Tu empleador debe conservar:',
      footnote: 'Desinstala la app para borrar lo que queda en tu teléfono. Si tienes dudas, habla con tu empleador.',
    },
  }[language];
  return {
    subject: text.subject,
    paragraphs: [
      text.erased,
      ...formatItems(ERASED_DATA_DESCRIPTIONS),
      text.retained,
      ...formatItems(RETAINED_DATA_DESCRIPTIONS),
    ],
    footnote: text.footnote,
  };
}
