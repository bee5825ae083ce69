import {
  DELETION_DUE_DAYS,
  ERASED_DATA_DESCRIPTIONS,
  formatDate,
  RESET_CODE_LENGTH,
  RETAINED_DATA_DESCRIPTIONS,
  type DataDescription,
  type Language,
} from '@car-wash/domain';
import escapeHtml from 'escape-html';
import { ALL_WORKSPACES_SCOPE, type DeletionConfirmation, type RequestReceipt } from './public-requests';

export const PAGE_PATH = '/delete-account';
export const CONFIRMATION_PATH = `${PAGE_PATH}/confirmation`;

export interface PageView {
  title: string;
  bodyHtml: string;
}

type FormError = 'emailInvalid' | 'codeInvalid' | 'tooManyAttempts';

const PAGE_TEXT = {
  en: {
    emailTitle: 'Delete your data',
    introduction: `You don’t need the app. We mail you a code, and your employer then has ${DELETION_DUE_DAYS} days to delete your data.`,
    emailLabel: 'The e-mail you use for work',
    sendCode: 'Send me a code',
    erased: 'What is erased',
    retained: 'What your employer must keep',
    codeTitle: 'Check your e-mail',
    codeSent: `If this address has an account, we sent it a code of ${RESET_CODE_LENGTH} digits:`,
    codeLabel: 'Code',
    confirm: 'Request deletion',
    restart: 'Get a new code',
    scopeTitle: 'Which employer?',
    scopeQuestion: 'You have an account with more than one. Choose who should delete your data.',
    allEmployers: 'All of them',
    requestedTitle: 'Request sent',
    requested: 'You’ll get an e-mail when your data is deleted. The due date is:',
    deletedTitle: 'Your login is deleted',
    deleted: 'No employer was using it, so we deleted your e-mail and password right away.',
    emailInvalid: 'Enter a full e-mail address, like ana@example.com.',
    codeInvalid: 'That code is wrong or has expired. Check it, or get a new one.',
    tooManyAttempts: 'Too many tries. Wait 15 minutes, then try again.',
  },
  es: {
    emailTitle: 'Elimina tus datos',
    introduction: `No necesitas la app. Te enviamos un código y luego tu empleador tiene ${DELETION_DUE_DAYS} días para eliminar tus datos.`,
    emailLabel: 'El correo que usas para el trabajo',
    sendCode: 'Enviarme un código',
    erased: 'Qué se borra',
    retained: 'Qué debe conservar tu empleador',
    codeTitle: 'Revisa tu correo',
    codeSent: `Si esta dirección tiene una cuenta, le enviamos un código de ${RESET_CODE_LENGTH} dígitos:`,
    codeLabel: 'Código',
    confirm: 'Solicitar eliminación',
    restart: 'Pedir otro código',
    scopeTitle: '¿Qué empleador?',
    scopeQuestion: 'Tienes cuenta con más de uno. Elige quién debe eliminar tus datos.',
    allEmployers: 'Todos',
    requestedTitle: 'Solicitud enviada',
    requested: 'Recibirás un correo cuando se eliminen tus datos. La fecha límite es:',
    deletedTitle: 'Tu acceso se eliminó',
    deleted: 'Ningún empleador lo usaba, así que borramos tu correo y tu contraseña de inmediato.',
    emailInvalid: 'Escribe un correo completo, como ana@example.com.',
    codeInvalid: 'El código es incorrecto o ya venció. Revísalo o pide otro.',
    tooManyAttempts: 'Demasiados intentos. Espera 15 minutos y vuelve a intentarlo.',
  },
};

function renderError(language: Language, error?: FormError): string {
  return error ? `<p class="error" role="alert">${PAGE_TEXT[language][error]}</p>` : '';
}

function renderHiddenField(name: string, value: string): string {
  return `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`;
}

function renderList(items: { title: string; detail: string }[]): string {
  const itemsHtml = items.map(
    ({ title, detail }) =>
      `<li style="margin-bottom:8px"><strong>${escapeHtml(title)}</strong><br>${escapeHtml(detail)}</li>`,
  );
  return `<ul style="padding-left:20px">${itemsHtml.join('')}</ul>`;
}

function renderDescriptions(
  language: Language,
  heading: string,
  descriptions: Record<string, DataDescription>,
): string {
  const items = Object.values(descriptions).map(({ title, detail }) => ({
    title: title[language],
    detail: detail[language],
  }));
  return `<h2 style="margin-top:24px;font-size:18px">${heading}</h2>${renderList(items)}`;
}

export function renderEmailForm(language: Language, email = '', error?: FormError): PageView {
  const text = PAGE_TEXT[language];
  const bodyHtml = `<p>${text.introduction}</p>
    <form method="post" action="${PAGE_PATH}">
      <label for="email">${text.emailLabel}</label>
      <input id="email" name="email" type="email" autocomplete="email" required value="${escapeHtml(email)}">
      ${renderError(language, error)}
      <button class="button">${text.sendCode}</button>
    </form>
    ${renderDescriptions(language, text.erased, ERASED_DATA_DESCRIPTIONS)}
    ${renderDescriptions(language, text.retained, RETAINED_DATA_DESCRIPTIONS)}`;
  return { title: text.emailTitle, bodyHtml };
}

export function renderCodeForm(language: Language, email: string, error?: FormError): PageView {
  const text = PAGE_TEXT[language];
  const bodyHtml = `<p>${text.codeSent} <strong style="overflow-wrap:anywhere">${escapeHtml(email)}</strong></p>
    <form method="post" action="${CONFIRMATION_PATH}">
      ${renderHiddenField('email', email)}
      <label for="code">${text.codeLabel}</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
      ${renderError(language, error)}
      <button class="button">${text.confirm}</button>
    </form>
    <p style="text-align:center"><a href="${PAGE_PATH}" style="padding:14px;color:#0a5ce0">${text.restart}</a></p>`;
  return { title: text.codeTitle, bodyHtml };
}

export function renderScopeForm(
  language: Language,
  { email, code }: DeletionConfirmation,
  workspaces: { workspaceId: string; workspaceName: string }[],
): PageView {
  const text = PAGE_TEXT[language];
  const renderButton = (scope: string, label: string): string =>
    `<button class="button" name="scope" value="${scope}">${escapeHtml(label)}</button>`;
  const bodyHtml = `<p>${text.scopeQuestion}</p>
    <form method="post" action="${CONFIRMATION_PATH}">
      ${renderHiddenField('email', email)}${renderHiddenField('code', code)}
      ${workspaces.map(({ workspaceId, workspaceName }) => renderButton(workspaceId, workspaceName)).join('')}
      ${renderButton(ALL_WORKSPACES_SCOPE, text.allEmployers)}
    </form>`;
  return { title: text.scopeTitle, bodyHtml };
}

export function renderRequestReceipt(language: Language, requests: RequestReceipt[]): PageView {
  const text = PAGE_TEXT[language];
  const items = requests.map(({ workspaceName, dueDate }) => ({
    title: workspaceName,
    detail: formatDate(dueDate, 'full', language),
  }));
  return { title: text.requestedTitle, bodyHtml: `<p>${text.requested}</p>${renderList(items)}` };
}

export function renderAccountDeleted(language: Language): PageView {
  const text = PAGE_TEXT[language];
  return { title: text.deletedTitle, bodyHtml: `<p>${text.deleted}</p>` };
}
