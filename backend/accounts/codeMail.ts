import { URL } from 'node:url';
import { logger } from 'firebase-functions/logger';
import { CODE_LIFE_MINUTES } from '@kervan/domain/accounts/signIn';
import type { Language } from '@kervan/domain/language';
import { Refused } from '@kervan/domain/refusal';

interface MailSettings {
  /** Such as smtps://user@mail.example.com:465. */
  smtpUrl: string;
  password: string;
  from: string;
}

const wording: Record<
  Language,
  (code: string) => { subject: string; text: string }
> = {
  tr: code => ({
    subject: `Kervan giriş kodunuz: ${code}`,
    text: `Giriş yapmak için bu kodu Kervan'a yazın: ${code}\n\nKod ${CODE_LIFE_MINUTES} dakika geçerlidir. Kodu siz istemediyseniz bu e-postayı dikkate almayın.`,
  }),
  en: code => ({
    subject: `Your Kervan code: ${code}`,
    text: `Enter this code in Kervan to sign in: ${code}\n\nIt works for ${CODE_LIFE_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
  }),
  de: code => ({
    subject: `Dein Kervan-Code: ${code}`,
    text: `Gib diesen Code in Kervan ein, um dich anzumelden: ${code}\n\nEr gilt ${CODE_LIFE_MINUTES} Minuten. Falls du ihn nicht angefordert hast, ignoriere diese E-Mail.`,
  }),
};

export async function mailCode(
  { smtpUrl, password, from }: MailSettings,
  { email, language }: { email: string; language: Language },
  code: string,
): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const server = new URL(smtpUrl);
  server.password = encodeURIComponent(password);
  try {
    await createTransport(server.href).sendMail({
      from,
      to: email,
      ...wording[language](code),
    });
  } catch (error) {
    logger.error('A sign-in code could not be mailed', error);
    throw new Refused('mailFailed');
  }
}
