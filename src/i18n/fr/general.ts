import type {generalTexts as englishTexts} from '../en/general';

export const generalTexts: typeof englishTexts = {
  common: {
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    confirm: 'Confirmer',
    delete: 'Supprimer',
    save: 'Enregistrer',
    loading: 'Chargement',
    decrease: 'Diminuer : %{label}',
    increase: 'Augmenter : %{label}',
  },
  team: {
    home: 'Locaux',
    away: 'Visiteurs',
    none: 'Aucun',
    bench: 'Banc',
  },
  color: {
    white: 'Blanc',
    black: 'Noir',
    red: 'Rouge',
    orange: 'Orange',
    yellow: 'Jaune',
    green: 'Vert',
    sky: 'Ciel',
    blue: 'Bleu',
    purple: 'Violet',
    pink: 'Rose',
  },
  period: {
    short: 'P%{period}',
    numbered: 'Période %{period}',
    firstHalf: '1re mi-temps',
    secondHalf: '2e mi-temps',
    overtimeHalf: 'Prolongation %{overtime}, %{half}',
  },
  recovery: {
    title: 'Cet écran n’a pas pu s’afficher',
    message:
      'Votre match est conservé, et un chrono lancé continue de tourner.',
    continue: 'Reprendre le match',
  },
};
