import { resetConfirmationSchema } from '@hubmile/core/account/auth';
import { buildAppResetLink } from '@hubmile/core/account/resetLink';
import escapeHtml from 'escape-html';
import type { Request, Response } from 'express';
import type { ServerContext } from '../context';
import { HttpError } from '../httpError';
import { findPasswordReset, resetPassword } from '../services/passwordReset';
import { getPageLanguage, renderAlert, sendPage } from './layout';
import { PAGE_TEXTS } from './texts';

type PageState = 'form' | 'passwordInvalid' | 'linkInvalid' | 'done';

function getToken(request: Request): string {
  return typeof request.query.token === 'string' ? request.query.token : '';
}

function sendResetPage(request: Request, response: Response, state: PageState): void {
  const language = getPageLanguage(request);
  const texts = PAGE_TEXTS[language];
  const token = getToken(request);
  const formHtml = `<p>${texts.resetIntroduction}</p>
    <form method="post">
      <label>${texts.newPassword}<input type="password" name="password" autocomplete="new-password" required></label>
      <button>${texts.savePassword}</button>
    </form>
    <a class="button" href="${escapeHtml(buildAppResetLink(token))}">${texts.openApp}</a>`;
  const bodies: Record<PageState, string> = {
    form: formHtml,
    passwordInvalid: renderAlert(texts.passwordLength) + formHtml,
    linkInvalid: renderAlert(texts.linkInvalid),
    done: `<p role="status">${texts.resetDone}</p>`,
  };
  sendPage(response, { language, title: texts.resetTitle, bodyHtml: bodies[state], query: { token } });
}

/** Does not use up the link, because mail scanners open links before the user does. */
export async function showResetPasswordPage(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  const reset = await findPasswordReset(context, getToken(request));
  sendResetPage(request, response, reset ? 'form' : 'linkInvalid');
}

export async function submitResetPasswordPage(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  const form = resetConfirmationSchema.pick({ password: true }).safeParse(request.body);
  if (!form.success) return sendResetPage(request, response.status(400), 'passwordInvalid');
  try {
    await resetPassword(context, { token: getToken(request), password: form.data.password });
    sendResetPage(request, response, 'done');
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    sendResetPage(request, response.status(error.status), 'linkInvalid');
  }
}
