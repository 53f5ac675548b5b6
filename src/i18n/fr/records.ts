import type {recordsTexts as englishTexts} from '../en/records';

export const recordsTexts: typeof englishTexts = {
  punishment: {
    register: 'Noter une sanction',
    playerNumber: 'Numéro du joueur',
    deleteDigit: 'Effacer un chiffre',
    punishedEarlier: 'Déjà sanctionnés',
    nobodyPunished: 'Aucune sanction dans cette équipe',
    suspensionSymbol: "2'",
    earlierCount: '%{type}, jusqu’ici : %{earlier}',
    overLimit: 'Hors limite',
    advice: {
      alreadyDisqualified: 'Le n° %{player} est déjà disqualifié.',
      thirdSuspensionDisqualifies:
        'Une troisième exclusion disqualifie le n° %{player}.',
      noFurtherPlayerWarning:
        'Plus d’avertissement pour le n° %{player} : au moins 2 min.',
      noFurtherTeamWarning:
        'Déjà trois avertissements dans l’équipe : au moins 2 min.',
      benchDisqualificationNext:
        'Une seule exclusion pour le banc : ensuite, disqualification.',
      benchSuspensionNext: 'Le banc est déjà averti : ensuite, 2 min.',
    },
  },
  log: {
    title: 'Liste des sanctions',
    empty: 'Aucune sanction',
  },
  event: {
    goal: 'But',
    teamTimeout: 'Temps mort',
    warning: 'Avertissement',
    suspension2: 'Exclusion',
    disqualification: 'Disqualification',
    blueCard: 'Carton bleu',
    blueCardDescription: 'Avec rapport écrit',
    timeline: 'Déroulé',
    emptyTimeline: 'Aucun but, sanction ni temps mort',
    correctionHint: 'Toucher pour corriger, maintenir pour supprimer.',
    add: 'Ajouter une entrée oubliée',
    addTitle: 'Ajouter',
    editTitle: 'Corriger',
    deleteTitle: 'Supprimer l’entrée ?',
    type: 'Type',
    team: 'Équipe',
    number: 'Numéro',
    benchNumber: 'Le numéro 0 désigne le banc.',
    time: 'Temps',
    minute: 'Minute',
    second: 'Seconde',
    numberRange: 'Saisissez un nombre de %{min} à %{max}.',
    timeBeforePeriod: 'Cette période commence à %{time}.',
    discardTitle: 'Abandonner les modifications ?',
    discardMessage: 'Vos modifications ne sont pas encore enregistrées.',
    discard: 'Abandonner',
  },
};
