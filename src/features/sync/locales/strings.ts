const en = {
  waiting_one: '{{count}} change waiting to be sent',
  waiting_other: '{{count, number}} changes waiting to be sent',
  setAside_one: 'The server refused {{count}} change.',
  setAside_other: 'The server refused {{count, number}} changes.',
  review: 'Review',
  list: {
    title_one: 'Refused change',
    title_other: 'Refused changes',
    message_one:
      'It is saved on this phone only. Correct it in its project, retry, or discard it.',
    message_other:
      'They are saved on this phone only. Correct them in their project, retry, or discard them.',
  },
  confirm: {
    title_one: 'Discard this change?',
    title_other: 'Discard {{count, number}} changes?',
    message:
      'The last version that was sent comes back. Anything that was never sent is removed, with all that it holds.',
    keep: 'Keep',
  },
  more: 'and {{count, number}} more',
  refusedAgain: 'Refused again.',
  discardOne: 'Discard my change to {{name}}',
  discardAll_one: 'Discard my change',
  discardAll_other: 'Discard all',
  reasons: {
    limit_reached:
      'The project already has {{maxLines, number}} lines. Delete some, then retry.',
    too_large: 'Too large to send. Shorten its text.',
    unknown_project: 'Its project is not on the server.',
    other: 'The server does not accept its values.',
  },
  kinds: {
    project: 'Project',
    zone: 'Zone',
    workPackage: 'Package',
    lineItem: 'Line',
    chatMessage: 'Message',
    myPrice: 'My price',
    dismissal: 'Dismissed suggestion',
    energyCertificate: 'Energy certificate',
    planFile: 'Plan',
    rendering: 'Rendering',
    offer: 'Offer',
  },
};

const fr: typeof en = {
  waiting_one: '{{count}} modification en attente d’envoi',
  waiting_other: '{{count, number}} modifications en attente d’envoi',
  setAside_one: 'Le serveur a refusé {{count}} modification.',
  setAside_other: 'Le serveur a refusé {{count, number}} modifications.',
  review: 'Voir',
  list: {
    title_one: 'Modification refusée',
    title_other: 'Modifications refusées',
    message_one:
      'Elle n’existe que sur ce téléphone. Vous pouvez la corriger dans son projet, réessayer ou l’abandonner.',
    message_other:
      'Elles n’existent que sur ce téléphone. Vous pouvez les corriger dans leur projet, réessayer ou les abandonner.',
  },
  confirm: {
    title_one: 'Abandonner cette modification ?',
    title_other: 'Abandonner {{count, number}} modifications ?',
    message:
      'La dernière version envoyée est rétablie. Ce qui n’a jamais été envoyé est supprimé, avec tout son contenu.',
    keep: 'Conserver',
  },
  more: 'et {{count, number}} de plus',
  refusedAgain: 'Nouveau refus du serveur.',
  discardOne: 'Abandonner ma modification de {{name}}',
  discardAll_one: 'Abandonner ma modification',
  discardAll_other: 'Tout abandonner',
  reasons: {
    limit_reached:
      'Le projet compte déjà {{maxLines, number}} lignes. Supprimez-en, puis réessayez.',
    too_large: 'Trop volumineux pour être envoyé. Raccourcissez son texte.',
    unknown_project: 'Son projet n’est pas sur le serveur.',
    other: 'Le serveur n’accepte pas ses valeurs.',
  },
  kinds: {
    project: 'Projet',
    zone: 'Zone',
    workPackage: 'Lot',
    lineItem: 'Ligne',
    chatMessage: 'Message',
    myPrice: 'Mon prix',
    dismissal: 'Point ignoré',
    energyCertificate: 'DPE',
    planFile: 'Plan',
    rendering: 'Rendu',
    offer: 'Devis',
  },
};

export const syncStrings = { en, fr };
