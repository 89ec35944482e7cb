import type { Phrase } from '@coulisses/contract/core/language';

/** The words that every feature needs. A feature keeps its own phrases beside the screen that shows them. */
export const words = {
  add: { en: 'Add', fr: 'Ajouter' },
  back: { en: 'Back', fr: 'Retour' },
  cancel: { en: 'Cancel', fr: 'Annuler' },
  city: { en: 'City', fr: 'Ville' },
  clear: { en: 'Clear', fr: 'Effacer' },
  close: { en: 'Close', fr: 'Fermer' },
  delete: { en: 'Delete', fr: 'Supprimer' },
  deletedUser: { en: 'Deleted user', fr: 'Compte supprimé' },
  description: { en: 'Description', fr: 'Description' },
  edit: { en: 'Edit', fr: 'Modifier' },
  field: { en: 'Field', fr: 'Domaine' },
  irreversible: { en: 'This cannot be undone.', fr: 'Cette action est définitive.' },
  loading: { en: 'Loading', fr: 'Chargement' },
  more: { en: 'More actions', fr: 'Plus d’actions' },
  offline: { en: 'Offline', fr: 'Hors ligne' },
  remove: { en: 'Remove', fr: 'Retirer' },
  removeNamed: { en: 'Remove {name}', fr: 'Retirer {name}' },
  retry: { en: 'Try again', fr: 'Réessayer' },
  save: { en: 'Save', fr: 'Enregistrer' },
  seeAll: { en: 'See all', fr: 'Tout voir' },
  title: { en: 'Title', fr: 'Titre' },
  trade: { en: 'Trade', fr: 'Métier' },
} satisfies Record<string, Phrase>;
