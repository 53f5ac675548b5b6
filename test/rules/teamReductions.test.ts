import {advancePeriod} from 'rules/clock';
import {getMomentAt, getPlayingTimeMs} from 'rules/playingTime';
import {
  filterUnservedReductions,
  getRemainingMs,
  getTeamReductions,
} from 'rules/teamReductions';
import {formatClock, formatCountdown} from 'rules/time';

import {
  buildDisqualification,
  buildMatch,
  buildMoment,
  buildSuspension,
  buildWarning,
  NOW_MS,
} from '../builders/match';

/** Each reduction of the home team as "start-end" in playing time. */
function getIntervalTexts(punishments, overrides = {}) {
  const match = buildMatch({period: 2, punishments, ...overrides});
  return getTeamReductions(match, 'home').map(
    ({startMs, endMs}) => `${formatClock(startMs)}-${formatClock(endMs)}`,
  );
}

function getCountdownTexts(match) {
  const playingTimeMs = getPlayingTimeMs(match, match);
  return filterUnservedReductions(
    getTeamReductions(match, 'home'),
    playingTimeMs,
  ).map(reduction => formatCountdown(getRemainingMs(reduction, playingTimeMs)));
}

function buildSuspensionsAt(...clockTexts) {
  return clockTexts.map(clockText => buildSuspension({clockText}));
}

describe('one punishment', () => {
  test.each([
    ['a suspension', buildSuspension()],
    ['a disqualification', buildDisqualification()],
    ['a bench suspension', buildSuspension({player: 0})],
    ['a bench disqualification', buildDisqualification({player: 0})],
  ])('%s reduces the team for 2 min', (_case, punishment) => {
    expect(getIntervalTexts([punishment])).toEqual(['10:00-12:00']);
  });

  test.each([
    ['a warning', buildWarning()],
    ['a suspension of an opponent', buildSuspension({side: 'away'})],
    [
      'a disqualification before the throw-off',
      buildDisqualification({clockText: '00:00'}),
    ],
  ])('%s brings no reduction', (_case, punishment) => {
    expect(getIntervalTexts([punishment])).toEqual([]);
  });

  test('a disqualification at half-time reduces the team from the restart', () => {
    expect(
      getIntervalTexts([
        buildDisqualification({period: 2, clockText: '00:00'}),
      ]),
    ).toEqual(['30:00-32:00']);
  });

  test('a suspension after the signal starts with the next period', () => {
    expect(getIntervalTexts(buildSuspensionsAt('30:40'))).toEqual([
      '30:00-32:00',
    ]);
  });

  test('the length follows the format', () => {
    expect(
      getIntervalTexts([buildSuspension()], {format: {suspensionMs: 60_000}}),
    ).toEqual(['10:00-11:00']);
  });

  test('the start is rounded down to the second', () => {
    const match = buildMatch({
      clockText: '12:00',
      punishments: buildSuspensionsAt('10:00.900'),
    });

    expect(getCountdownTexts(match)).toEqual([]);
  });
});

describe('across periods', () => {
  test('Q4.39: a suspension carries over and overlaps one of the second half', () => {
    const punishments = [
      buildSuspension({player: 5, clockText: '29:00'}),
      buildSuspension({player: 8, period: 2, clockText: '00:03'}),
    ];
    const match = buildMatch({period: 2, punishments});

    expect(
      getTeamReductions(match, 'home').map(({endMs}) =>
        getMomentAt(match, endMs),
      ),
    ).toEqual([buildMoment(2, '01:00'), buildMoment(2, '02:03')]);
  });

  test('a clock left running into the break serves no suspension', () => {
    const match = buildMatch({
      clockText: '33:10',
      punishments: buildSuspensionsAt('29:00'),
    });

    expect(getCountdownTexts(advancePeriod(match, {nowMs: NOW_MS}))).toEqual([
      '1:00',
    ]);
  });

  test('a period that ends early leaves more to serve', () => {
    const match = buildMatch({
      clockText: '29:50',
      punishments: buildSuspensionsAt('29:00'),
    });

    expect(getCountdownTexts(advancePeriod(match, {nowMs: NOW_MS}))).toEqual([
      '1:10',
    ]);
  });

  test('a suspension carries into overtime', () => {
    const match = buildMatch({
      period: 3,
      punishments: [buildSuspension({period: 2, clockText: '29:30'})],
    });

    expect(getCountdownTexts(match)).toEqual(['1:30']);
  });
});

describe('several punishments of one player', () => {
  test('Q4.33: a later suspension starts at once and overlaps', () => {
    expect(getIntervalTexts(buildSuspensionsAt('21:00', '21:30'))).toEqual([
      '21:00-23:00',
      '21:30-23:30',
    ]);
  });

  test.each(['12:00', '12:05', '12:15'])(
    'a direct red card at %s doubles a suspension of 12:00',
    clockText => {
      expect(
        getIntervalTexts([
          ...buildSuspensionsAt('12:00'),
          buildDisqualification({clockText}),
        ]),
      ).toEqual(['12:00-16:00']);
    },
  );

  test('a punishment after 15 s is a separate reduction', () => {
    expect(getIntervalTexts(buildSuspensionsAt('12:00', '12:16'))).toEqual([
      '12:00-14:00',
      '12:16-14:16',
    ]);
  });

  test('a reduction is never more than doubled', () => {
    expect(
      getIntervalTexts([
        ...buildSuspensionsAt('12:00', '12:00'),
        buildDisqualification({clockText: '12:00'}),
      ]),
    ).toEqual(['12:00-16:00']);
  });

  test('a bench reduction is not doubled', () => {
    expect(
      getIntervalTexts([
        buildSuspension({player: 0}),
        buildDisqualification({player: 0}),
      ]),
    ).toEqual(['10:00-12:00']);
  });

  test('Q16.22: two doubled reductions overlap', () => {
    const punishments = [
      ...buildSuspensionsAt('07:00', '07:00', '08:00'),
      buildDisqualification({clockText: '08:00'}),
      buildDisqualification({clockText: '08:00'}),
    ];

    expect(getIntervalTexts(punishments)).toEqual([
      '07:00-11:00',
      '08:00-12:00',
    ]);
  });
});

describe('third suspension at 50:00', () => {
  const third = buildSuspension({period: 2, clockText: '20:00'});

  function buildRedCard(clockText) {
    return buildDisqualification({period: 2, clockText});
  }

  function getLaterIntervalTexts(punishments) {
    return getIntervalTexts([
      ...buildSuspensionsAt('05:00', '15:00'),
      ...punishments,
    ]).slice(2);
  }

  test.each([
    ['no red card', [third]],
    ['the red card after it', [third, buildRedCard('20:00')]],
    ['the red card before it', [buildRedCard('20:00'), third]],
    ['the red card 2 s before it', [buildRedCard('19:58'), third]],
    ['the red card at 50:06', [third, buildRedCard('20:06')]],
    ['the red card at 51:59', [third, buildRedCard('21:59')]],
  ])('lasts until 52:00 with %s', (_case, punishments) => {
    expect(getLaterIntervalTexts(punishments)).toEqual(['50:00-52:00']);
  });

  test('is doubled by a second disqualification', () => {
    expect(
      getLaterIntervalTexts([
        third,
        buildRedCard('20:00'),
        buildRedCard('20:05'),
      ]),
    ).toEqual(['50:00-54:00']);
  });

  test('does not absorb a disqualification after it was served', () => {
    expect(getLaterIntervalTexts([third, buildRedCard('22:00')])).toEqual([
      '50:00-52:00',
      '52:00-54:00',
    ]);
  });
});

test.each([
  ['03:00', ['2:00']],
  ['10:29', ['1:31']],
  ['11:59.999', ['0:01']],
  ['12:00', []],
])('at %s a suspension of 10:00 counts down %j', (clockText, expected) => {
  expect(
    getCountdownTexts(
      buildMatch({clockText, punishments: [buildSuspension()]}),
    ),
  ).toEqual(expected);
});
