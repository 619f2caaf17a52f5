const en = {
  title: 'Export',
  share: 'Share',
  estimate: 'Your estimate',
  forContractors: 'For contractors',
  formats: { pdf: 'PDF', xlsx: 'Excel' },
  formatDetails: {
    pdf: 'Ready to print or send',
    xlsx: 'By zone, with live totals',
  },
  steps: {
    sending: 'Sending your latest edits…',
    building: 'Building the file…',
    sharing: 'Downloading to share…',
  },
  needsConnection: 'The server builds the files. Reconnect to export.',
  tooLongForPdf:
    'This project has too much text for a PDF. Export it to Excel.',
  bid: {
    title: 'Bid sheet',
    detail: 'By trade, without your prices',
    explanation:
      'Contractors get the same descriptions and quantities, and none of your prices. In Excel, their offer adds up as they fill it in.',
    format: 'Format',
    trades: 'Trades',
    allTrades: 'All trades',
    share_one: 'Share {{count, number}} line',
    share_other: 'Share {{count, number}} lines',
    empty: {
      title: 'No work to send yet',
      message:
        'Add work to the estimate, then ask contractors for their prices.',
    },
  },
};

const fr: typeof en = {
  title: 'Exporter',
  share: 'Partager',
  estimate: 'Votre estimation',
  forContractors: 'Pour les entreprises',
  formats: { pdf: 'PDF', xlsx: 'Excel' },
  formatDetails: {
    pdf: 'À imprimer ou à envoyer',
    xlsx: 'Par zone, avec ses formules',
  },
  steps: {
    sending: 'Envoi de vos modifications…',
    building: 'Création du fichier…',
    sharing: 'Téléchargement pour le partage…',
  },
  needsConnection:
    'Les fichiers sont créés par le serveur : l’export demande une connexion.',
  tooLongForPdf:
    'Ce projet contient trop de texte pour un PDF. Exportez-le vers Excel.',
  bid: {
    title: 'Demande de prix',
    detail: 'Par métier, sans vos prix',
    explanation:
      'Les entreprises reçoivent les mêmes descriptions et quantités, sans aucun de vos prix. Dans Excel, leur offre se calcule à la saisie.',
    format: 'Format',
    trades: 'Métiers',
    allTrades: 'Tous les métiers',
    share_one: 'Partager {{count, number}} ligne',
    share_other: 'Partager {{count, number}} lignes',
    empty: {
      title: 'Rien à envoyer pour le moment',
      message:
        'Ajoutez des travaux à l’estimation, puis demandez leurs prix aux entreprises.',
    },
  },
};

export const exportStrings = { en, fr };
