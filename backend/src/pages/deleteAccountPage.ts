import { signInSchema } from '@hubmile/core/account/auth';
import { DELETION_KEYWORDS, isDeletionConfirmed } from '@hubmile/core/account/deletion';
import type { Language } from '@hubmile/core/account/user';
import escapeHtml from 'escape-html';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../httpError';
import { getIpAddress } from '../middleware/authentication';
import { deleteAccount } from '../services/accountDeletion';
import { verifyCredentials } from '../services/credentials';
import { getPageLanguage, renderAlert, sendPage } from './layout';
import { PAGE_TEXTS } from './texts';

const EMPTY_FORM = { email: '', password: '', confirmation: '' };
const formSchema = z.object({ email: z.string(), password: z.string(), confirmation: z.string() }).catch(EMPTY_FORM);

function sendForm(response: Response, language: Language, form: typeof EMPTY_FORM, errorMessage?: string): void {
  const texts = PAGE_TEXTS[language];
  const bodyHtml = `<p>${texts.deleteIntroduction}</p>${renderAlert(errorMessage)}
    <form method="post">
      <label>${texts.email}
        <input type="email" name="email" value="${escapeHtml(form.email)}" autocomplete="username" required></label>
      <label>${texts.password}<input type="password" name="password" autocomplete="current-password" required></label>
      <label>${texts.confirmation} ${DELETION_KEYWORDS[language]}
        <input name="confirmation" value="${escapeHtml(form.confirmation)}" autocomplete="off" required></label>
      <button class="danger">${texts.deleteAction}</button>
    </form>`;
  sendPage(response, { language, title: texts.deleteTitle, bodyHtml });
}

function describeRefusal({ code }: HttpError, language: Language): string {
  const texts = PAGE_TEXTS[language];
  if (code === 'manager_cannot_delete_account') return texts.managerCannotDelete;
  return code === 'rate_limited' ? texts.rateLimited : texts.invalidCredentials;
}

export function showDeleteAccountPage(request: Request, response: Response): void {
  sendForm(response, getPageLanguage(request), EMPTY_FORM);
}

export async function submitDeleteAccountPage(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  const language = getPageLanguage(request);
  const texts = PAGE_TEXTS[language];
  const form = formSchema.parse(request.body);
  const credentials = signInSchema.safeParse(form);
  if (!isDeletionConfirmed(form.confirmation))
    return sendForm(response.status(400), language, form, texts.confirmationMismatch);
  if (!credentials.success) return sendForm(response.status(400), language, form, texts.invalidCredentials);

  try {
    const user = await verifyCredentials(context, credentials.data, getIpAddress(request));
    await deleteAccount(context, user.id);
    sendPage(response, { language, title: texts.deleteTitle, bodyHtml: `<p role="status">${texts.deleteDone}</p>` });
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    sendForm(response.status(error.status), language, form, describeRefusal(error, language));
  }
}
