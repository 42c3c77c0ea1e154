import type { Language } from '@tune-tracker/core/api/accounts.ts';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tune-tracker/core/api/auth.ts';
import type { Email } from '../../adapters/mailer.ts';

export function buildSignInEmail(to: string, code: string, language: Language): Email {
  if (language === 'ga') {
    return {
      to,
      subject: `Do chód Irish Tune Tracker: ${code}`,
      text: [
        'Cuir an cód seo isteach san aip chun logáil isteach:',
        code,
        `Beidh sé bailí go ceann ${SIGN_IN_CODE_LIFETIME_MINUTES} nóiméad. Murar iarr tú é, ní gá duit aon rud a dhéanamh.`,
      ].join('\n\n'),
    };
  }
  return {
    to,
    subject: `Your Irish Tune Tracker code: ${code}`,
    text: [
      'Enter this code in the app to sign in:',
      code,
      `It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
    ].join('\n\n'),
  };
}
