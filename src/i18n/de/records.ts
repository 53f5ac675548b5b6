import type {recordsTexts as englishTexts} from '../en/records';

export const recordsTexts: typeof englishTexts = {
  punishment: {
    register: 'Strafe eintragen',
    playerNumber: 'Spielernummer',
    deleteDigit: 'Ziffer löschen',
    punishedEarlier: 'Bereits bestraft',
    nobodyPunished: 'In dieser Mannschaft noch niemand',
    suspensionSymbol: "2'",
    earlierCount: '%{type}, bisher: %{earlier}',
    overLimit: 'Über Limit',
    advice: {
      alreadyDisqualified: 'Nr. %{player} ist bereits disqualifiziert.',
      thirdSuspensionDisqualifies:
        'Die dritte Hinausstellung disqualifiziert Nr. %{player}.',
      noFurtherPlayerWarning:
        'Keine Verwarnung mehr für Nr. %{player}: mindestens 2 Min.',
      noFurtherTeamWarning:
        'Schon drei Verwarnungen im Team: mindestens 2 Min.',
      benchDisqualificationNext:
        'Nur eine Hinausstellung für die Bank: nun Disqualifikation.',
      benchSuspensionNext: 'Die Bank ist verwarnt: als Nächstes 2 Min.',
    },
  },
  log: {
    title: 'Strafenprotokoll',
    empty: 'Noch keine Strafen',
  },
  event: {
    goal: 'Tor',
    teamTimeout: 'Team-Time-out',
    warning: 'Verwarnung',
    suspension2: 'Hinausstellung',
    disqualification: 'Disqualifikation',
    blueCard: 'Blaue Karte',
    blueCardDescription: 'Mit schriftlichem Bericht',
    timeline: 'Spielverlauf',
    emptyTimeline: 'Keine Tore, Strafen oder Time-outs',
    correctionHint: 'Tippen zum Korrigieren, halten zum Löschen.',
    add: 'Eintrag nachtragen',
    addTitle: 'Nachtragen',
    editTitle: 'Korrigieren',
    deleteTitle: 'Eintrag löschen?',
    type: 'Art',
    team: 'Mannschaft',
    number: 'Nummer',
    benchNumber: 'Nummer 0 ist die Bank.',
    time: 'Zeit',
    minute: 'Minute',
    second: 'Sekunde',
    numberRange: 'Gib eine Zahl von %{min} bis %{max} ein.',
    timeBeforePeriod: 'Dieser Abschnitt beginnt bei %{time}.',
    discardTitle: 'Änderungen verwerfen?',
    discardMessage:
      'Deine Änderungen an diesem Eintrag sind noch nicht gespeichert.',
    discard: 'Verwerfen',
  },
};
