import { PRIVACY_NOTICES } from '@hubmile/core/account/privacyNotice';
import escapeHtml from 'escape-html';
import type { Request, Response } from 'express';
import { getPageLanguage, sendPage } from './layout';
import { PAGE_TEXTS } from './texts';

export function showPrivacyPage(request: Request, response: Response): void {
  const language = getPageLanguage(request);
  const { title, sections } = PRIVACY_NOTICES[language];
  const sectionsHtml = sections.map(({ heading, text }) => `<h2>${escapeHtml(heading)}</h2><p>${escapeHtml(text)}</p>`);
  const deletionLink = `<a class="button" href="delete-account?lang=${language}">${PAGE_TEXTS[language].deleteTitle}</a>`;
  sendPage(response, { language, title, bodyHtml: sectionsHtml.join('') + deletionLink });
}
