export const helpTexts = {
  gestures: {
    title: 'Gestures',
    hint: 'New here? See the gestures',
    dismissHint: 'Hide this hint',
    scoreSection: 'Score and punishments',
    tapTeam: {
      gesture: 'Tap a team',
      effect: 'Records a goal. Before the match it chooses the colour.',
    },
    swipeDown: {
      gesture: 'Swipe down on a team',
      effect: 'Removes that team’s last goal.',
    },
    swipeUp: {
      gesture: 'Swipe up on a team',
      effect: 'Registers a punishment for that team.',
    },
    holdTeam: {
      gesture: 'Hold the scoreboard',
      effect: 'Resets the match. Before the match it chooses who throws off.',
    },
    swipeLeft: {
      gesture: 'Swipe left',
      effect: 'Opens the punishment log. Swipe right to return.',
    },
    tapClock: {
      gesture: 'Tap the clock',
      effect: 'Starts or stops it.',
    },
    turnWheel: {
      gesture: 'Turn the wheel',
      effect:
        'Adjusts a stopped clock. Hold its top or bottom for steps of 10 seconds.',
    },
    holdClock: {
      gesture: 'Hold the clock',
      effect: 'Goes to the next period.',
    },
    footer: 'An unclear touch records nothing: the panel shakes instead.',
  },
  about: {
    title: 'About and privacy',
    version: 'Version %{version}',
    privacyTitle: 'Privacy',
    privacySummary: 'Nothing leaves this phone',
    privacy:
      'The app collects no data and has no account and no network access. Matches and settings stay on this phone and are left out of its backups, so removing the app deletes them.',
    rules:
      'Advice follows the IHF Rules of the Game of 1 July 2025. It never blocks an entry: the decision is yours.',
    licenses: 'Open-source licences',
  },
};
