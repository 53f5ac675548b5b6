export function buildEvent(overrides = {}) {
  return {period: 1, clockMs: 60_000, side: 'home', type: 'goal', ...overrides};
}

export function buildTotals(overrides = {}) {
  return {
    side: 'away',
    player: 4,
    warning: 0,
    suspension2: 0,
    disqualification: 0,
    ...overrides,
  };
}

/** An invented match of two halves that ends 1:1. */
export function buildLog({expected = {}, ...overrides} = {}) {
  return {
    periodLengthsMs: [1_200_000, 1_200_000],
    events: [
      buildEvent(),
      buildEvent({clockMs: 300_000, type: 'teamTimeout'}),
      buildEvent({
        clockMs: 1_200_000,
        side: 'away',
        type: 'suspension2',
        player: 4,
      }),
      buildEvent({period: 2, clockMs: 45_000, side: 'away'}),
    ],
    shootout: null,
    expected: {
      halfTimeScore: {home: 1, away: 0},
      finalScore: {home: 1, away: 1},
      punishmentTotals: [buildTotals({suspension2: 1})],
      ...expected,
    },
    ...overrides,
  };
}
