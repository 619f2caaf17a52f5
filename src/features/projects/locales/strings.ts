const en = {
  title: 'Projects',
  new: 'New project',
  search: 'Search by name',
  empty: {
    title: 'No projects yet',
    message:
      'Describe the work, import a certificate or plans, or start from a photo.',
    action: 'Create your first project',
  },
  noMatch: {
    title: 'No project has this name',
    message: 'Check the spelling, or clear the search.',
  },
  status: { draft: 'Draft', estimating: 'Estimating', ready: 'Ready' },
  exclVat: 'excl. VAT',
  updatedToday: 'Updated today',
  updatedOn: 'Updated {{date}}',
  form: {
    name: 'Name',
    nameExample: 'Flat in Croix-Rousse',
    city: 'Address or city',
    surface: 'Surface',
    budget: 'Budget',
    knownPlace: 'Prices for {{place}}.',
    unknownPlace:
      'Place not recognised, so national prices apply. A postcode works best.',
  },
  cover: {
    title: 'Cover photo',
    add: 'Add a cover photo',
    change: 'Change the cover photo',
    remove: 'Remove the photo',
  },
  budget: {
    under: '{{gap}} under your {{budget}} budget',
    over: '{{gap}} over your {{budget}} budget',
    exact: 'Exactly on your {{budget}} budget',
  },
  startWith: 'Start with',
  suggested: 'Suggested',
  modes: {
    Assistant: { title: 'Assistant', detail: 'Describe the work' },
    Certificate: {
      title: 'Energy certificate',
      detail: 'Price its recommendations',
    },
    Visualize: { title: 'Visualize', detail: 'See a room after the work' },
    Plans: { title: 'Plans', detail: 'Zones, packages and quantities' },
  },
  openEstimate: 'Open the estimate, {{total}} excl. VAT',
  lineCount_one: 'Estimate of {{count}} line',
  lineCount_other: 'Estimate of {{count, number}} lines',
  noLines: 'Open the estimate to add lines',
  actions: 'Project actions',
  edit: 'Edit project',
  duplicate: 'Duplicate project',
  duplicated: 'Project duplicated',
  copySuffix: '(copy)',
  delete: 'Delete project',
  deleted: '“{{name}}” deleted',
};

const fr: typeof en = {
  title: 'Projets',
  new: 'Nouveau projet',
  search: 'Rechercher par nom',
  empty: {
    title: 'Aucun projet',
    message:
      'Décrivez les travaux, importez un DPE ou des plans, ou partez d’une photo.',
    action: 'Créer votre premier projet',
  },
  noMatch: {
    title: 'Aucun projet ne porte ce nom',
    message: 'Vérifiez l’orthographe ou effacez la recherche.',
  },
  status: { draft: 'Brouillon', estimating: 'En cours', ready: 'Prêt' },
  exclVat: 'HT',
  updatedToday: 'Modifié aujourd’hui',
  updatedOn: 'Modifié le {{date}}',
  form: {
    name: 'Nom',
    nameExample: 'Appartement à la Croix-Rousse',
    city: 'Adresse ou ville',
    surface: 'Surface',
    budget: 'Budget',
    knownPlace: 'Prix appliqués : {{place}}.',
    unknownPlace:
      'Lieu non reconnu : les prix nationaux s’appliquent. Essayez un code postal.',
  },
  cover: {
    title: 'Photo du bien',
    add: 'Ajouter une photo du bien',
    change: 'Changer la photo du bien',
    remove: 'Retirer la photo',
  },
  budget: {
    under: '{{gap}} de marge sur votre budget de {{budget}}',
    over: '{{gap}} au-dessus de votre budget de {{budget}}',
    exact: 'Tout juste dans votre budget de {{budget}}',
  },
  startWith: 'Commencer par',
  suggested: 'Conseillé',
  modes: {
    Assistant: { title: 'Assistant', detail: 'Décrivez les travaux' },
    Certificate: { title: 'DPE', detail: 'Chiffrez ses recommandations' },
    Visualize: { title: 'Visualiser', detail: 'Voyez une pièce après travaux' },
    Plans: { title: 'Plans', detail: 'Zones, lots et quantités' },
  },
  openEstimate: 'Ouvrir l’estimation, {{total}} HT',
  lineCount_one: 'Estimation de {{count}} ligne',
  lineCount_other: 'Estimation de {{count, number}} lignes',
  noLines: 'Ouvrez l’estimation pour ajouter des lignes',
  actions: 'Actions du projet',
  edit: 'Modifier le projet',
  duplicate: 'Dupliquer le projet',
  duplicated: 'Projet dupliqué',
  copySuffix: '(copie)',
  delete: 'Supprimer le projet',
  deleted: '« {{name}} » supprimé',
};

export const projectsStrings = { en, fr };
