const en = {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  edit: 'Edit',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  loading: 'Loading',
  unreadableItems_one: '{{count}} item could not be read',
  unreadableItems_other: '{{count}} items could not be read',
  couldNotLoad: 'Could not load this',
  notSaved: 'Not saved yet',
  discardQuestion: 'Discard what you typed?',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  banner: {
    offline: 'Offline. Your edits are saved on this phone.',
    unreachable: 'Server unreachable. Your edits are saved on this phone.',
    aiUnavailable: 'AI unavailable. You can still edit your estimate.',
  },
  crash: {
    title: 'This screen stopped working',
    message: 'Your saved work is safe. Try again, or go back.',
  },
  projectGone: {
    title: 'This project was deleted',
    message: 'It is no longer in your account.',
    action: 'Back to projects',
  },
};

const fr: typeof en = {
  back: 'Retour',
  cancel: 'Annuler',
  clear: 'Effacer',
  close: 'Fermer',
  delete: 'Supprimer',
  edit: 'Modifier',
  retry: 'Réessayer',
  save: 'Enregistrer',
  undo: 'Annuler',
  loading: 'Chargement',
  unreadableItems_one: '{{count}} poste n’a pas pu être lu',
  unreadableItems_other: '{{count}} postes n’ont pas pu être lus',
  couldNotLoad: 'Chargement impossible',
  notSaved: 'Saisie non enregistrée',
  discardQuestion: 'Abandonner votre saisie ?',
  discard: 'Abandonner',
  keepEditing: 'Continuer',
  banner: {
    offline: 'Hors ligne. Vos modifications sont gardées sur ce téléphone.',
    unreachable:
      'Serveur injoignable. Vos modifications sont gardées sur ce téléphone.',
    aiUnavailable:
      'IA indisponible. Vous pouvez toujours modifier votre estimation.',
  },
  crash: {
    title: 'Cet écran ne répond plus',
    message:
      'Votre travail enregistré est intact. Réessayez ou revenez en arrière.',
  },
  projectGone: {
    title: 'Ce projet a été supprimé',
    message: 'Il ne figure plus dans votre compte.',
    action: 'Retour aux projets',
  },
};

export const commonStrings = { en, fr };
