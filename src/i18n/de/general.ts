import type {generalTexts as englishTexts} from '../en/general';

export const generalTexts: typeof englishTexts = {
  common: {
    back: 'Zurück',
    cancel: 'Abbrechen',
    close: 'Schließen',
    confirm: 'Bestätigen',
    delete: 'Löschen',
    save: 'Speichern',
    loading: 'Wird geladen',
    decrease: 'Verringern: %{label}',
    increase: 'Erhöhen: %{label}',
  },
  team: {
    home: 'Heim',
    away: 'Gast',
    none: 'Offen',
    bench: 'Bank',
  },
  color: {
    white: 'Weiß',
    black: 'Schwarz',
    red: 'Rot',
    orange: 'Orange',
    yellow: 'Gelb',
    green: 'Grün',
    sky: 'Hellblau',
    blue: 'Blau',
    purple: 'Lila',
    pink: 'Rosa',
  },
  period: {
    short: 'P%{period}',
    numbered: 'Abschnitt %{period}',
    firstHalf: '1. Halbzeit',
    secondHalf: '2. Halbzeit',
    overtimeHalf: '%{overtime}. Verlängerung, %{half}',
  },
  recovery: {
    title: 'Diese Ansicht konnte nicht angezeigt werden',
    message: 'Dein Spiel bleibt erhalten, und eine laufende Uhr läuft weiter.',
    continue: 'Spiel fortsetzen',
  },
};
