const en = {
  title: 'Settings',
  profile: {
    title: 'Profile',
    signedInAs: 'Signed in as {{email}}',
    company: 'Company',
  },
  units: { title: 'Units', metric: 'Metric', imperial: 'Imperial' },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: {
    title: 'Language',
    system: 'Same as the phone',
    en: 'English',
    fr: 'Français',
  },
  support: {
    title: 'Support',
    intro: 'The answer will go to {{email}}.',
    subject: 'Subject',
    message: 'Message',
    messageExample: 'What happened, and on which screen?',
    send: 'Send',
    sent: 'Message sent. The answer will come by email.',
  },
  legal: 'Legal disclaimer',
  version: 'Aplomb {{version}}',
  deletion: {
    open: 'Delete account',
    title: 'Delete your account?',
    message:
      'This removes {{email}} with all its projects, estimates, photos and documents, from the server and from this phone. It cannot be undone, so export what you want to keep first.',
    confirm: 'Delete everything',
  },
  signOut: 'Sign out',
  unsent: {
    title: 'Some changes are not sent',
    message_one:
      '{{count}} change is only on this phone. Signing out now discards it.',
    message_other:
      '{{count}} changes are only on this phone. Signing out now discards them.',
    confirm: 'Discard and sign out',
  },
};

const fr: typeof en = {
  title: 'Réglages',
  profile: {
    title: 'Profil',
    signedInAs: 'Compte : {{email}}',
    company: 'Entreprise',
  },
  units: { title: 'Unités', metric: 'Métriques', imperial: 'Impériales' },
  appearance: {
    title: 'Apparence',
    system: 'Système',
    light: 'Claire',
    dark: 'Sombre',
  },
  language: {
    title: 'Langue',
    system: 'Celle du téléphone',
    en: 'English',
    fr: 'Français',
  },
  support: {
    title: 'Nous contacter',
    intro: 'La réponse sera envoyée à {{email}}.',
    subject: 'Objet',
    message: 'Message',
    messageExample: 'Que s’est-il passé, et sur quel écran ?',
    send: 'Envoyer',
    sent: 'Message envoyé. La réponse arrivera par e-mail.',
  },
  legal: 'Avertissement légal',
  version: 'Aplomb {{version}}',
  deletion: {
    open: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    message:
      'Le compte {{email}} sera effacé du serveur et de ce téléphone, avec tous ses projets, estimations, photos et documents. C’est définitif : exportez d’abord ce que vous voulez garder.',
    confirm: 'Tout supprimer',
  },
  signOut: 'Se déconnecter',
  unsent: {
    title: 'Modifications non envoyées',
    message_one:
      '{{count}} modification n’existe que sur ce téléphone. Vous déconnecter maintenant l’efface.',
    message_other:
      '{{count}} modifications n’existent que sur ce téléphone. Vous déconnecter maintenant les efface.',
    confirm: 'Effacer et se déconnecter',
  },
};

export const settingsStrings = { en, fr };
