import { buildInviteLink } from '@car-wash/domain';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import type { ServerServices } from '../../dependencies';
import { getRequestLanguage, sendHtmlPage } from '../../http/html-page';

const PAGE_TEXT = {
  en: {
    title: 'You’re invited',
    introduction: 'Your employer has made an account for you. Finish setting it up in the app.',
    button: 'Open the app',
    help: 'Nothing happens? Install Car Wash Staff, tap “I have an invite link” and paste the link from your e-mail.',
  },
  es: {
    title: 'Tienes una invitación',
    introduction: 'Tu empleador creó una cuenta para ti. Termina de configurarla en la app.',
    button: 'Abrir la app',
    help: '¿No pasa nada? Instala Car Wash Staff, toca “Tengo una invitación” y pega el enlace de tu correo.',
  },
};

// The token is the URL fragment, which only the browser has.
const HANDOVER_SCRIPT = "document.getElementById('open-app').href += location.hash.slice(1);";

export function registerInvitePage(app: FastifyInstance, { config }: ServerServices): void {
  app.get('/invite', (request, reply) => {
    const language = getRequestLanguage(request);
    const text = PAGE_TEXT[language];
    const bodyHtml = `<p>${text.introduction}</p>
      <a id="open-app" class="button" href="${escapeHtml(buildInviteLink(config.appUrl, ''))}">${text.button}</a>
      <p>${text.help}</p><script src="/invite.js"></script>`;
    return sendHtmlPage(reply, { language, title: text.title, bodyHtml });
  });
  app.get('/invite.js', (_request, reply) => reply.type('text/javascript').send(HANDOVER_SCRIPT));
}
