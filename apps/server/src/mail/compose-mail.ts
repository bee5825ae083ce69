import escapeHtml from 'escape-html';
import type { Mail } from './mailer';

export interface MailContent {
  subject: string;
  paragraphs: string[];
  link?: { label: string; url: string };
  code?: string;
  footnote?: string;
}

const BODY_STYLE = 'max-width:480px;margin:auto;padding:24px;font:16px/24px Inter,Arial,sans-serif;color:#0b1b33';
const BUTTON_STYLE =
  'display:inline-block;padding:16px 28px;border-radius:14px;background:#0a5ce0;color:#fff;font-weight:600;text-decoration:none';

/** Renders the plain-text and HTML parts from one content definition. All values are escaped. */
export function composeMail(to: string, { subject, paragraphs, link, code, footnote }: MailContent): Mail {
  const textParts = [...paragraphs, link && `${link.label}: ${link.url}`, code, footnote];
  const htmlParts = [
    '<p style="color:#0a5ce0;font-weight:700">Car Wash Staff</p>',
    `<h1 style="font-size:24px;line-height:30px">${escapeHtml(subject)}</h1>`,
    ...paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`),
    link && `<p><a href="${escapeHtml(link.url)}" style="${BUTTON_STYLE}">${escapeHtml(link.label)}</a></p>`,
    code && `<p style="font-size:32px;font-weight:700;letter-spacing:4px">${escapeHtml(code)}</p>`,
    footnote && `<p style="color:#52627a;font-size:14px">${escapeHtml(footnote)}</p>`,
  ];
  return {
    to,
    subject,
    text: textParts.filter(Boolean).join('\n\n'),
    html: `<div style="${BODY_STYLE}">${htmlParts.filter(Boolean).join('')}</div>`,
  };
}
