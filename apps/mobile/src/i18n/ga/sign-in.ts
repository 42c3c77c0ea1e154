import type { signIn as english } from '../en/sign-in.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const signIn: IrishStrings<typeof english> = {
  title: 'Logáil isteach',
  defaultReason: 'Logáil isteach chun liosta fonn a choinneáil agus oícheanta a bhreacadh síos.',
  expiredReason: 'Logáladh amach thú. Logáil isteach arís chun do chuid athruithe a shioncronú.',
  emailLabel: 'Seoladh ríomhphoist',
  emailHint: 'Seolfaimid cód chugat. Ní fheiceann aon cheoltóir eile do sheoladh.',
  emailInvalid: 'Cuir isteach seoladh ríomhphoist iomlán.',
  sendCode: 'Seol an cód',
  codeTitle: 'Féach ar do ríomhphost',
  codeSent: 'Sheolamar cód chuig an seoladh seo: {{email}}.',
  codeLabel: 'Cód sé dhigit',
  useAnotherEmail: 'Úsáid seoladh eile',
  resend: 'Seol cód nua',
  resendCountdown: 'Cód nua i gceann {{time}}',
  nameTitle: 'Cad is ainm duit?',
  nameLabel: 'Ainm taispeána',
  nameHint: 'Feiceann ceoltóirí eile é in aice leis na foinn a bhreacann tú síos.',
  nameInvalid: 'Úsáid idir {{min}} agus {{max}} carachtar.',
};
