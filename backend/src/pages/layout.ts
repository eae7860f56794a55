import { LANGUAGES, languageSchema, type Language } from '@hubmile/core/account/user';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@hubmile/core/brand/colors';
import { LOGO_SVG } from '@hubmile/core/brand/logo';
import escapeHtml from 'escape-html';
import type { Request, Response } from 'express';

function formatColorVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}

const STYLESHEET = `
  :root { color-scheme: light dark; ${formatColorVariables(LIGHT_COLORS)} }
  @media (prefers-color-scheme: dark) { :root { ${formatColorVariables(DARK_COLORS)} } }
  * { box-sizing: border-box }
  body { max-width: 560px; margin: 0 auto; padding: 16px; background: var(--page); color: var(--textSecondary);
    font: 16px/1.5 -apple-system, Roboto, system-ui, sans-serif; overflow-wrap: break-word }
  header, nav { display: flex; flex-wrap: wrap; align-items: center; gap: 6px }
  header svg { width: 32px; height: 32px }
  header b { flex: 1; font-size: 18px; font-weight: 900; color: var(--text) }
  nav a { display: grid; place-items: center; width: 48px; height: 48px; border: 1px solid var(--border);
    border-radius: 20px; background: var(--card); color: inherit; font-size: 14px; text-decoration: none }
  nav a[aria-current] { background: var(--primary); color: var(--onPrimary) }
  main { margin-top: 16px; padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--card) }
  h1 { margin: 0; font-size: 22px; font-weight: 900; color: var(--text) }
  h2 { margin: 24px 0 0; font-size: 18px; color: var(--text) }
  p { margin: 8px 0 }
  a { color: var(--brand); font-weight: 700 }
  label { display: block; margin-top: 16px; font-size: 14px; font-weight: 700; color: var(--text) }
  input { width: 100%; height: 50px; margin-top: 6px; padding: 0 14px; border: 1px solid var(--outline);
    border-radius: 12px; background: var(--card); color: var(--text); font-size: 16px }
  button, .button { display: grid; place-items: center; width: 100%; min-height: 58px; margin-top: 16px; border: 0;
    border-radius: 12px; background: var(--primary); color: var(--onPrimary); font: inherit; font-weight: 700 }
  button.danger { background: var(--dangerSolid) }
  .button { background: var(--brandTint); color: var(--brand); text-decoration: none }
  [role=alert] { padding: 12px; border-radius: 12px; background: var(--dangerTint); color: var(--danger) }`;

export function getPageLanguage(request: Request): Language {
  return languageSchema.catch('en').parse(request.query.lang ?? request.acceptsLanguages(...LANGUAGES));
}

export function renderAlert(message: string | undefined): string {
  return message ? `<p role="alert">${escapeHtml(message)}</p>` : '';
}

interface PageContent {
  language: Language;
  title: string;
  bodyHtml: string;
  /** Query parameters that the language links keep. */
  query?: Record<string, string>;
}

export function sendPage(response: Response, { language, title, bodyHtml, query }: PageContent): void {
  const languageLinks = LANGUAGES.map((lang) => {
    const href = escapeHtml(`?${new URLSearchParams({ ...query, lang })}`);
    return `<a href="${href}"${lang === language ? ' aria-current="true"' : ''}>${lang.toUpperCase()}</a>`;
  });
  response.type('html').send(`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Hubmile</title>
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
<style>${STYLESHEET}</style>
</head>
<body>
<header>${LOGO_SVG}<b>Hubmile</b><nav>${languageLinks.join('')}</nav></header>
<main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
</body>
</html>`);
}
