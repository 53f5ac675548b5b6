import {deleteEvent, getTimeline, saveEvent} from 'rules/events';
import {startTeamTimeout} from 'rules/teamTimeouts';

import {
  buildDisqualification,
  buildGoal,
  buildMatch,
  buildTeamTimeout,
  buildWarning,
  NOW_MS,
} from '../builders/match';

test('lists the timeline in match order with the running score', () => {
  const match = buildMatch({
    goals: [
      buildGoal({clockText: '09:00'}),
      buildGoal({side: 'away', clockText: '01:00'}),
    ],
    punishments: [buildWarning({clockText: '05:00'})],
    teamTimeouts: [buildTeamTimeout({clockText: '12:00'})],
  });

  expect(
    getTimeline(match).map(
      ({event, score}) => `${event.type} ${score.home}:${score.away}`,
    ),
  ).toEqual(['goal 0:1', 'warning 0:1', 'goal 1:1', 'teamTimeout 1:1']);
});

test('lists events of one moment in the order of their recording', () => {
  const match = buildMatch({
    goals: [buildGoal({recordedAt: NOW_MS + 1})],
    punishments: [buildWarning()],
  });

  expect(getTimeline(match).map(({event}) => event.type)).toEqual([
    'warning',
    'goal',
  ]);
});

test('keeps the index of an edited record', () => {
  const goals = [buildGoal(), buildGoal()];

  const match = saveEvent(buildMatch({goals}), {
    ...goals[0],
    type: 'goal',
    side: 'away',
  });

  expect(match.goals).toEqual([{...goals[0], side: 'away'}, goals[1]]);
});

test('moves a record whose type changes to another collection', () => {
  const warning = buildWarning();

  const match = saveEvent(buildMatch({punishments: [warning]}), {
    ...warning,
    type: 'goal',
  });

  expect(match.punishments).toEqual([]);
  expect(match.goals).toEqual([buildGoal({id: warning.id})]);
});

test('limits the period of a record to the current period', () => {
  const match = saveEvent(buildMatch({period: 2}), buildWarning({period: 3}));

  expect(match.punishments[0].period).toBe(2);
});

test('drops the written report when a disqualification becomes a suspension', () => {
  const blueCard = buildDisqualification({hasWrittenReport: true});

  const match = saveEvent(buildMatch({punishments: [blueCard]}), {
    ...blueCard,
    type: 'suspension2',
  });

  expect(match.punishments[0].hasWrittenReport).toBe(false);
});

test('deletes only the record with the given id', () => {
  const goals = [buildGoal(), buildGoal()];

  expect(deleteEvent(buildMatch({goals}), goals[0].id).goals).toEqual([
    goals[1],
  ]);
});

test('ignores the deletion of an unknown id', () => {
  const match = buildMatch({goals: [buildGoal()]});

  expect(deleteEvent(match, 'unknown')).toBe(match);
});

test('cancels the countdown of a deleted time-out', () => {
  const teamTimeout = buildTeamTimeout();
  const match = startTeamTimeout(buildMatch(), teamTimeout);

  expect(deleteEvent(match, teamTimeout.id).stoppageTimer).toBeNull();
});

test('keeps the countdown when an earlier time-out is deleted', () => {
  const earlierTimeout = buildTeamTimeout();
  const match = startTeamTimeout(
    buildMatch({teamTimeouts: [earlierTimeout]}),
    buildTeamTimeout(),
  );

  expect(deleteEvent(match, earlierTimeout.id).stoppageTimer).toBe(
    match.stoppageTimer,
  );
});
