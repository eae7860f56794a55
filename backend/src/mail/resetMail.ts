import type { Language, User } from '@hubmile/core/account/user';
import type { MailMessage } from './mailer';

const TEXTS: Record<Language, { subject: string; instruction: string; footer: string }> = {
  en: {
    subject: 'Set a new Hubmile password',
    instruction: 'Open this link to set a new password. It works once, for one hour.',
    footer: 'If you did not ask for this, ignore this message. Your password stays the same.',
  },
  ru: {
    subject: 'Новый пароль для Hubmile',
    instruction: 'Откройте ссылку, чтобы задать новый пароль. Она сработает один раз в течение часа.',
    footer: 'Если вы этого не запрашивали, просто удалите письмо. Пароль останется прежним.',
  },
  es: {
    subject: 'Crea una nueva contraseña de Hubmile',
    instruction: 'Abre este enlace para crear una nueva contraseña. Sirve una sola vez, durante una hora.',
    footer: 'Si no lo pediste, ignora este mensaje. Tu contraseña no cambia.',
  },
};

/** Contains no text from the account, because anyone can register someone else's address under any name. */
export function composeResetMail({ email, language }: Pick<User, 'email' | 'language'>, link: string): MailMessage {
  const { subject, instruction, footer } = TEXTS[language];
  return { to: email, subject, text: `${instruction}\n\n${link}\n\n${footer}\n` };
}
