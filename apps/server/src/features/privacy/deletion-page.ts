import { emailSchema, resetCodeSchema, type Language } from '@car-wash/domain';
import type { FastifyInstance } from 'fastify';
import { createOperationContext, type PublicContext } from '../../context';
import type { ServerServices } from '../../dependencies';
import { TooManyRequestsError } from '../../http/errors';
import { getRequestLanguage, sendHtmlPage } from '../../http/html-page';
import {
  CONFIRMATION_PATH,
  PAGE_PATH,
  renderAccountDeleted,
  renderCodeForm,
  renderEmailForm,
  renderRequestReceipt,
  renderScopeForm,
  type PageView,
} from './deletion-page-views';
import { confirmDeletionRequest, requestDeletionCode } from './public-requests';

const MAX_FORM_BYTES = 4096;

interface FormSubmission {
  language: Language;
  email: string;
  fields: URLSearchParams;
}

type PageResponse = PageView & { statusCode?: number };
type FormHandler = (context: PublicContext, submission: FormSubmission) => Promise<PageResponse>;

async function handleEmailForm(context: PublicContext, { language, email }: FormSubmission): Promise<PageResponse> {
  await requestDeletionCode(context, email, language);
  return renderCodeForm(language, email);
}

async function handleCodeForm(context: PublicContext, submission: FormSubmission): Promise<PageResponse> {
  const { language, email, fields } = submission;
  const invalidCodeResponse = { ...renderCodeForm(language, email, 'codeInvalid'), statusCode: 400 };
  const { data: code } = resetCodeSchema.safeParse(fields.get('code'));
  if (code === undefined) return invalidCodeResponse;

  const confirmation = { email, code, scope: fields.get('scope') ?? undefined };
  const result = await confirmDeletionRequest(context, confirmation);
  switch (result.status) {
    case 'code_invalid':
      return invalidCodeResponse;
    case 'scope_required':
      return renderScopeForm(language, confirmation, result.workspaces);
    case 'requested':
      return renderRequestReceipt(language, result.requests);
    case 'account_deleted':
      return renderAccountDeleted(language);
  }
}

/** Validates the `email` field that every form has, and renders an exceeded attempt limit. */
async function submitForm(
  context: PublicContext,
  language: Language,
  fields: URLSearchParams,
  handleForm: FormHandler,
): Promise<PageResponse> {
  const typedEmail = fields.get('email') ?? '';
  const { data: email } = emailSchema.safeParse(typedEmail);
  if (email === undefined) return { ...renderEmailForm(language, typedEmail, 'emailInvalid'), statusCode: 400 };
  try {
    return await handleForm(context, { language, email, fields });
  } catch (error) {
    if (!(error instanceof TooManyRequestsError)) throw error;
    return { ...renderEmailForm(language, email, 'tooManyAttempts'), statusCode: 429 };
  }
}

/** Registers the public page. Until a valid code is entered, no response depends on whether the account exists. */
export async function registerDeletionPage(app: FastifyInstance, services: ServerServices): Promise<void> {
  await app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string', bodyLimit: MAX_FORM_BYTES },
      (_request, body, done) => done(null, body),
    );

    function registerForm(path: string, handleForm: FormHandler): void {
      scope.get(path, (request, reply) => {
        const language = getRequestLanguage(request);
        return sendHtmlPage(reply, { language, ...renderEmailForm(language) });
      });
      scope.post<{ Body?: string }>(path, async (request, reply) => {
        const language = getRequestLanguage(request);
        const context = { ...createOperationContext(services), clientAddress: request.ip };
        const fields = new URLSearchParams(request.body);
        const { statusCode = 200, ...view } = await submitForm(context, language, fields, handleForm);
        return sendHtmlPage(reply.status(statusCode).header('cache-control', 'no-store'), { language, ...view });
      });
    }

    registerForm(PAGE_PATH, handleEmailForm);
    registerForm(CONFIRMATION_PATH, handleCodeForm);
  });
}
