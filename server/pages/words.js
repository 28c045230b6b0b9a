import { PASSWORD_LENGTH } from '../resources/accounts/secrets.js';

const { min, max } = PASSWORD_LENGTH;

export const WORDS = {
  en: {
    lang: 'en',
    otherLanguage: { code: 'pt', name: 'Português' },
    signIn: 'Sign in',
    invite: 'Join your company',
    reset: 'Choose a new password',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    lengthHint: `${min} to ${max} characters.`,
    whyNew: 'You are joining another company, so choose a password that only you know.',
    show: 'Show what I type',
    save: 'Continue',
    doneTitle: 'All set',
    done: 'Open the app and sign in with your email and password.',
    doneUninvited: 'Your password is saved. To join a company, open its invite link.',
    openApp: 'Open in this browser',
    deadTitle: 'This link no longer works',
    deadLink:
      'It was used already, has expired or is incomplete. If you have chosen your password, open the app and sign in. Otherwise ask for a new link.',
    deadSignIn: 'Go back to the app and sign in again.',
    faultTitle: 'That did not work',
    fault: 'The server could not do that just now. Wait a minute, then go back and try again.',
    askCompany:
      'Forgot it? Ask your company for a reset link. If you work for several, the link must come from whoever runs this server.',
    askOperator:
      'Forgot it? This company cannot reset it, because you have worked for another. Ask whoever runs this server for a reset link, then open this invite again.',
    wrong_password: 'Wrong password.',
    password_reset:
      'Your password was reset. Open the reset link that you were sent and choose a new one. If you have no link, ask your company for one.',
    too_many_guesses: 'Too many attempts. Wait 15 minutes and try again.',
    bad_length: `The password needs ${min} to ${max} characters.`,
    same_password: 'The new password must differ from the current one.',
  },
  pt: {
    lang: 'pt-BR',
    otherLanguage: { code: 'en', name: 'English' },
    signIn: 'Entrar',
    invite: 'Entre para a sua empresa',
    reset: 'Escolha uma nova senha',
    password: 'Senha',
    currentPassword: 'Senha atual',
    newPassword: 'Nova senha',
    lengthHint: `De ${min} a ${max} caracteres.`,
    whyNew: 'Você está entrando em outra empresa, então escolha uma senha que só você saiba.',
    show: 'Mostrar o que digito',
    save: 'Continuar',
    doneTitle: 'Tudo pronto',
    done: 'Abra o aplicativo e entre com seu e-mail e sua senha.',
    doneUninvited: 'Sua senha foi salva. Para entrar em uma empresa, abra o link do convite dela.',
    openApp: 'Abrir neste navegador',
    deadTitle: 'Este link não funciona mais',
    deadLink:
      'Ele já foi usado, expirou ou está incompleto. Se você já escolheu sua senha, abra o aplicativo e entre. Se não, peça um novo link.',
    deadSignIn: 'Volte ao aplicativo e entre de novo.',
    faultTitle: 'Não deu certo',
    fault: 'O servidor não conseguiu fazer isso agora. Espere um minuto, volte e tente de novo.',
    askCompany:
      'Esqueceu? Peça à sua empresa um link de nova senha. Se você trabalha para várias, o link precisa vir de quem administra este servidor.',
    askOperator:
      'Esqueceu? Esta empresa não pode redefini-la, porque você já trabalhou para outra. Peça um link de nova senha a quem administra este servidor e abra este convite de novo.',
    wrong_password: 'Senha incorreta.',
    password_reset:
      'A sua senha foi redefinida. Abra o link que enviaram para você e escolha uma nova. Se não tiver o link, peça um à sua empresa.',
    too_many_guesses: 'Muitas tentativas. Espere 15 minutos e tente de novo.',
    bad_length: `A senha precisa ter de ${min} a ${max} caracteres.`,
    same_password: 'A nova senha precisa ser diferente da atual.',
  },
};
