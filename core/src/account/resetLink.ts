export function buildAppResetLink(token: string): string {
  return `hubmile://reset-password?token=${encodeURIComponent(token)}`;
}

/** Accepts the app's link and the server's link from the mail. */
export function parseResetToken(url: string): string | null {
  return /\/reset-password\/?\?(?:.*&)?token=([\w-]+)/.exec(url)?.[1] ?? null;
}
