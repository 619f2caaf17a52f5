const en = {
  tagline: 'Price your renovation, and see it first.',
  email: 'Email',
  emailExample: 'name@example.com',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  name: 'Your name',
  role: 'You are',
  roles: { individual: 'Homeowner', professional: 'Professional' },
  roleHint: 'This only changes what a new project suggests first.',
  signIn: 'Sign in',
  signUp: 'Sign up',
  createAccount: 'Create an account',
  sessionExpired:
    'Your session has ended. Sign in again: your edits are still on this phone.',
  reset: {
    open: 'Forgot password?',
    title: 'Reset your password',
    intro:
      'Enter your account’s email, and we will send you a code to choose a new password.',
    send: 'Send the code',
    sent: 'If {{email}} has an account, a code is on its way. Check your spam folder too.',
    code: 'Code',
    codeHint: '{{digits}} digits, valid for {{minutes}} minutes.',
    newPassword: 'New password',
    confirm: 'Change password',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Only the latest one works.',
    changeAddress: 'Use another email',
  },
};

const fr: typeof en = {
  tagline: 'Chiffrez vos travaux et voyez déjà le résultat.',
  email: 'E-mail',
  emailExample: 'nom@exemple.fr',
  password: 'Mot de passe',
  passwordHint: 'Au moins 8 caractères.',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  name: 'Votre nom',
  role: 'Vous êtes',
  roles: { individual: 'Particulier', professional: 'Professionnel' },
  roleHint: 'Ce choix ne change que les suggestions d’un nouveau projet.',
  signIn: 'Se connecter',
  signUp: 'S’inscrire',
  createAccount: 'Créer un compte',
  sessionExpired:
    'Votre session a pris fin. Reconnectez-vous : vos modifications sont toujours sur ce téléphone.',
  reset: {
    open: 'Mot de passe oublié ?',
    title: 'Mot de passe oublié',
    intro:
      'Saisissez l’e-mail de votre compte : vous recevrez un code pour choisir un nouveau mot de passe.',
    send: 'Envoyer le code',
    sent: 'Si un compte existe pour {{email}}, un code vient d’être envoyé. Pensez à vérifier vos indésirables.',
    code: 'Code',
    codeHint: '{{digits}} chiffres, valable {{minutes}} minutes.',
    newPassword: 'Nouveau mot de passe',
    confirm: 'Changer le mot de passe',
    resend: 'Renvoyer un code',
    resent: 'Un nouveau code a été envoyé. Seul le dernier est valable.',
    changeAddress: 'Changer d’e-mail',
  },
};

export const authStrings = { en, fr };
