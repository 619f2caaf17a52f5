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
  signIn: 'Sign in',
  signUp: 'Sign up',
  createAccount: 'Create an account',
  sessionExpired:
    'Your session has ended. Sign in again: your edits are still on this phone.',
};

const fr: typeof en = {
  tagline: 'Chiffrez vos travaux, et voyez le résultat avant.',
  email: 'E-mail',
  emailExample: 'nom@exemple.fr',
  password: 'Mot de passe',
  passwordHint: 'Au moins 8 caractères.',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  name: 'Votre nom',
  role: 'Vous êtes',
  roles: { individual: 'Particulier', professional: 'Professionnel' },
  signIn: 'Se connecter',
  signUp: 'S’inscrire',
  createAccount: 'Créer un compte',
  sessionExpired:
    'Votre session a pris fin. Reconnectez-vous : vos modifications sont toujours sur ce téléphone.',
};

export const authStrings = { en, fr };
