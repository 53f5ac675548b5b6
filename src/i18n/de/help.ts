import type {helpTexts as englishTexts} from '../en/help';

export const helpTexts: typeof englishTexts = {
  gestures: {
    title: 'Gesten',
    hint: 'Neu hier? Gesten ansehen',
    dismissHint: 'Hinweis ausblenden',
    scoreSection: 'Tore und Strafen',
    tapTeam: {
      gesture: 'Team antippen',
      effect: 'Trägt ein Tor ein. Vor dem Spiel wählst du so die Farbe.',
    },
    swipeDown: {
      gesture: 'Nach unten wischen',
      effect: 'Entfernt das letzte Tor dieser Mannschaft.',
    },
    swipeUp: {
      gesture: 'Nach oben wischen',
      effect: 'Trägt eine Strafe für diese Mannschaft ein.',
    },
    holdTeam: {
      gesture: 'Spielstand halten',
      effect: 'Setzt das Spiel zurück. Vor dem Spiel wählst du so den Anwurf.',
    },
    swipeLeft: {
      gesture: 'Nach links wischen',
      effect: 'Öffnet die Strafen. Nach rechts wischen führt zurück.',
    },
    tapClock: {
      gesture: 'Uhr antippen',
      effect: 'Startet sie oder hält sie an.',
    },
    turnWheel: {
      gesture: 'Rad drehen',
      effect:
        'Korrigiert die stehende Uhr. Oben oder unten halten springt um 10 Sekunden.',
    },
    holdClock: {
      gesture: 'Uhr halten',
      effect: 'Wechselt zum nächsten Abschnitt.',
    },
    footer: 'Eine unklare Berührung trägt nichts ein: Das Feld wackelt nur.',
  },
  about: {
    title: 'Info und Datenschutz',
    version: 'Version %{version}',
    privacyTitle: 'Datenschutz',
    privacySummary: 'Nichts verlässt dieses Telefon',
    privacy:
      'Die App erhebt keine Daten und hat weder Konto noch Netzzugriff. Spiele und Einstellungen bleiben auf diesem Telefon und fehlen in dessen Sicherungen. Wer die App entfernt, löscht sie.',
    rules:
      'Die Hinweise folgen den IHF-Spielregeln vom 1. Juli 2025. Sie verhindern nie einen Eintrag: Du entscheidest.',
    licenses: 'Open-Source-Lizenzen',
  },
};
