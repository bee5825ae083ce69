import { INVITE_LIFETIME_DAYS, RESET_CODE_LIFETIME_MINUTES, type Language } from '@car-wash/domain';
import type { MailContent } from '../../mail/compose-mail';

export function getInviteMailContent(language: Language, workspaceName: string, url: string): MailContent {
  return {
    en: {
      subject: `Join ${workspaceName} on Car Wash Staff`,
      paragraphs: [
        `${workspaceName} uses Car Wash Staff for shifts, hours and team chat. Open this link on your phone to join.`,
      ],
      link: { label: 'Accept invite', url },
      footnote: `The link works once and expires in ${INVITE_LIFETIME_DAYS} days.`,
    },
    es: {
      subject: `Únete a ${workspaceName} en Car Wash Staff`,
      paragraphs: [
        `${workspaceName} usa Car Wash Staff para turnos, horas y el chat del equipo. Abre este enlace en tu teléfono para unirte.`,
      ],
      link: { label: 'Aceptar invitación', url },
      footnote: `El enlace funciona una sola vez y vence en ${INVITE_LIFETIME_DAYS} días.`,
    },
  }[language];
}

export function getResetMailContent(language: Language, code: string): MailContent {
  return {
    en: {
      subject: 'Your password reset code',
      paragraphs: ['Enter this code in the app to choose a new password.'],
      code,
      footnote: `The code expires in ${RESET_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this message.`,
    },
    es: {
      subject: 'Tu código para cambiar la contraseña',
      paragraphs: ['Escribe este código en la app para elegir una contraseña nueva.'],
      code,
      footnote: `El código vence en ${RESET_CODE_LIFETIME_MINUTES} minutos. Si no lo pediste, ignora este mensaje.`,
    },
  }[language];
}
