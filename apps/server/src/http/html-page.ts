import type { Language } from '@car-wash/domain';
import escapeHtml from 'escape-html';
import type { FastifyReply, FastifyRequest } from 'fastify';

const PAGE_STYLE = `
  * { box-sizing: border-box; }
  body { margin: 0; min-height: 100vh; padding: 24px 16px; display: grid; place-items: center; color: #0b1b33;
    font: 16px/22px Inter, system-ui, sans-serif; background: #0b2350
    radial-gradient(circle 170px at 92% 4%, #4fe0e61a 99%, transparent); }
  main { width: 100%; max-width: 420px; padding: 28px 24px; border-radius: 24px; background: #fff; }
  header { color: #0a5ce0; font-weight: 700; }
  h1 { margin: 8px 0 12px; font-size: 28px; line-height: 34px; letter-spacing: -0.6px; }
  p, li { color: #52627a; }
  label { display: block; margin: 16px 0 6px; font-size: 14px; font-weight: 600; }
  input { width: 100%; height: 54px; padding: 0 16px; border: 1px solid #7c8ba1; border-radius: 14px; font: inherit; }
  .button { display: block; width: 100%; margin: 20px 0; padding: 16px; border: 0; border-radius: 14px; color: #fff;
    background: #0a5ce0; font: inherit; font-weight: 600; text-align: center; text-decoration: none; }
  .error { color: #c0262d; }`;

export function getRequestLanguage(request: FastifyRequest): Language {
  return request.headers['accept-language']?.startsWith('es') ? 'es' : 'en';
}

/** Sends a public page. The caller escapes every value in `bodyHtml`. */
export function sendHtmlPage(
  reply: FastifyReply,
  page: { language: Language; title: string; bodyHtml: string },
): FastifyReply {
  const title = escapeHtml(page.title);
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="${page.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title}</title>
<style>${PAGE_STYLE}</style>
</head>
<body><main><header>Car Wash Staff</header><h1>${title}</h1>${page.bodyHtml}</main></body>
</html>`);
}
