const en = {
  title: 'Settings',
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
