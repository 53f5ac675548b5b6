import type {helpTexts as englishTexts} from '../en/help';

export const helpTexts: typeof englishTexts = {
  gestures: {
    title: 'Gestes',
    hint: 'Nouveau ? Voir les gestes',
    dismissHint: 'Masquer ce conseil',
    scoreSection: 'Buts et sanctions',
    tapTeam: {
      gesture: 'Toucher une équipe',
      effect: 'Note un but. Avant le match, choisit la couleur.',
    },
    swipeDown: {
      gesture: 'Balayer vers le bas',
      effect: 'Retire le dernier but de cette équipe.',
    },
    swipeUp: {
      gesture: 'Balayer vers le haut',
      effect: 'Note une sanction pour cette équipe.',
    },
    holdTeam: {
      gesture: 'Maintenir le score',
      effect: 'Réinitialise le match. Avant le match, choisit qui engage.',
    },
    swipeLeft: {
      gesture: 'Balayer vers la gauche',
      effect: 'Ouvre la liste des sanctions. Vers la droite pour revenir.',
    },
    tapClock: {
      gesture: 'Toucher le chrono',
      effect: 'Le démarre ou l’arrête.',
    },
    turnWheel: {
      gesture: 'Tourner la molette',
      effect:
        'Corrige le chrono arrêté. Maintenez le haut ou le bas pour des pas de 10 secondes.',
    },
    holdClock: {
      gesture: 'Maintenir le chrono',
      effect: 'Passe à la période suivante.',
    },
    footer: 'Un geste ambigu ne note rien : le panneau tremble.',
  },
  about: {
    title: 'À propos et vie privée',
    version: 'Version %{version}',
    privacyTitle: 'Vie privée',
    privacySummary: 'Rien ne quitte ce téléphone',
    privacy:
      'L’application ne collecte aucune donnée et n’a ni compte ni accès au réseau. Les matchs et réglages restent sur ce téléphone, hors de ses sauvegardes : désinstaller l’application les efface.',
    rules:
      'Les conseils suivent les règles de jeu de l’IHF du 1er juillet 2025. Ils ne bloquent aucune saisie : c’est vous qui décidez.',
    licenses: 'Licences libres',
  },
};
