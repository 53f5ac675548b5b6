import type {resultsTexts as englishTexts} from '../en/results';

export const resultsTexts: typeof englishTexts = {
  shootout: {
    title: 'Tirs au but',
    whoStarts: 'Qui tire en premier ?',
    tossRule:
      'Le vainqueur du tirage au sort choisit de tirer en premier ou en dernier.',
    throwsFirst: 'Tire en premier',
    round: 'Série %{round}',
    afterOvertime: 'Après prol. %{score}',
    afterRegularTime: 'Fin du match %{score}',
    nextThrow: 'Tir %{number} sur %{total}',
    winner: 'Vainqueur · %{score}',
    ineligible: 'Ne peuvent pas tirer : %{players}',
    missed: 'Manqué',
    undoThrow: 'Annuler tir',
    undoStart: 'Autre tirage',
    switchTeam: 'Autre équipe',
  },
  summary: {
    title: 'Résumé du match',
    tab: {
      overview: 'Aperçu',
      players: 'Joueurs',
      timeline: 'Déroulé',
    },
    firstHalfAndHalfTime: '1re mi-temps · Pause',
    officialResult: 'Résultat officiel',
    total: {
      warning: 'Avertissements',
      suspension2: 'Exclusions',
      disqualification: 'Disqualifications',
    },
    teamTimeouts: 'Temps morts d’équipe',
    lead: 'Écart',
    largestLead: '%{team} : jusqu’à +%{lead}',
    writtenReport: 'Rapport écrit : %{player}, %{time}',
    numberColumn: 'N°',
    noPunishments: 'Aucune sanction',
    noTimeouts: 'Aucun',
    saveAndStartNext: 'Enregistrer et match suivant',
    startNext: 'Abandonner et match suivant',
  },
  history: {
    title: 'Matchs passés',
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    halfTime: 'Mi-temps %{score}',
    afterOvertime: 'Après prolongation',
    afterShootout: 'Tirs au but %{score}',
    emptyTitle: 'Aucun match passé',
    emptyMessage:
      'Chaque match est enregistré ici quand vous le terminez ou le réinitialisez.',
    failed: 'Impossible de charger les matchs passés',
    retry: 'Réessayer',
    unreadable: 'Ce match est illisible',
    deleteTitle: 'Supprimer le match ?',
    deleteMessage:
      'Il est retiré de ce téléphone. Cette action est définitive.',
    deleteAll: 'Tout supprimer',
    deleteAllTitle: 'Supprimer tous les matchs passés ?',
    deleteAllMessage:
      'Tous les matchs passés (%{total}) sont retirés de ce téléphone. Cette action est définitive.',
  },
};
