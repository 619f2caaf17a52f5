const en = {
  takePhoto: 'Take a photo',
  chooseFromGallery: 'Choose from the gallery',
  openSettings: 'Open settings',
  uploading: 'Uploading',
  waiting: 'This file will be uploaded when you are back online.',
  pictureMissing: 'This picture is not on this phone yet',
  refused: {
    too_large:
      '“{{name}}” is too large: {{size, number}} MB. The limit is {{limit}} MB.',
    unsupported_file: '“{{name}}” is not a PDF, JPEG, PNG, WebP or HEIC file.',
    damaged_file: '“{{name}}” is empty. Download or export it again.',
    notPdf: '“{{name}}” is not a PDF.',
    noRoom_one: '“{{name}}” was left out: there was room for {{count}} file.',
    noRoom_other:
      '“{{name}}” was left out: there was room for {{count}} files.',
  },
};

const fr: typeof en = {
  takePhoto: 'Prendre une photo',
  chooseFromGallery: 'Choisir dans la galerie',
  openSettings: 'Ouvrir les réglages',
  uploading: 'Envoi en cours',
  waiting: 'Ce fichier sera envoyé dès le retour de la connexion.',
  pictureMissing: 'Cette image n’est pas encore sur ce téléphone',
  refused: {
    too_large:
      '« {{name}} » est trop lourd : {{size, number}} Mo. La limite est de {{limit}} Mo.',
    unsupported_file:
      '« {{name}} » n’est pas un fichier PDF, JPEG, PNG, WebP ou HEIC.',
    damaged_file:
      '« {{name}} » est vide. Téléchargez-le ou exportez-le de nouveau.',
    notPdf: '« {{name}} » n’est pas un PDF.',
    noRoom_one:
      '« {{name}} » n’a pas été ajouté : il restait de la place pour {{count}} fichier.',
    noRoom_other:
      '« {{name}} » n’a pas été ajouté : il restait de la place pour {{count}} fichiers.',
  },
};

export const fileStrings = { en, fr };
