import {
  BENCH_PLAYER_NUMBER,
  filterByType,
  getPlayerCounts,
  isDisqualified,
  PUNISHMENT_LIMITS,
  type PlayerReference,
  type PunishmentCounts,
} from './punishments';
import type {Punishment} from './types';

/** IHF 16:1 Comment. */
const MAX_TEAM_WARNING_COUNT = 3;

export type RuleAdvice =
  | 'alreadyDisqualified'
  | 'thirdSuspensionDisqualifies'
  | 'noFurtherPlayerWarning'
  | 'noFurtherTeamWarning'
  | 'benchDisqualificationNext'
  | 'benchSuspensionNext';

export type FollowUpCard = 'redCard' | 'blueCard';

function getBenchAdvice(counts: PunishmentCounts): RuleAdvice | null {
  if (counts.suspension2 > 0) {
    return 'benchDisqualificationNext';
  }
  return counts.warning > 0 ? 'benchSuspensionNext' : null;
}

/** IHF 16:1, 16:3, 16:5, 16:6. Returns the first advice that applies. */
export function getRuleAdvice(
  punishments: readonly Punishment[],
  offender: PlayerReference,
): RuleAdvice | null {
  const counts = getPlayerCounts(punishments, offender);
  if (offender.player === BENCH_PLAYER_NUMBER) {
    return getBenchAdvice(counts);
  }
  if (isDisqualified(counts)) {
    return 'alreadyDisqualified';
  }
  if (counts.suspension2 === PUNISHMENT_LIMITS.suspension2 - 1) {
    return 'thirdSuspensionDisqualifies';
  }
  if (counts.warning > 0 || counts.suspension2 > 0) {
    return 'noFurtherPlayerWarning';
  }
  const teamWarningCount = filterByType(punishments, 'warning').filter(
    ({side, player}) =>
      side === offender.side && player !== BENCH_PLAYER_NUMBER,
  ).length;
  return teamWarningCount >= MAX_TEAM_WARNING_COUNT
    ? 'noFurtherTeamWarning'
    : null;
}

/** IHF 16:6d, 16:8. `punishments` already includes `punishment`. */
export function getFollowUpCard(
  punishments: readonly Punishment[],
  punishment: Punishment,
): FollowUpCard | null {
  if (punishment.type === 'disqualification') {
    return punishment.hasWrittenReport ? null : 'blueCard';
  }
  const counts = getPlayerCounts(punishments, punishment);
  const isRedCardMissing =
    punishment.type === 'suspension2' &&
    punishment.player !== BENCH_PLAYER_NUMBER &&
    counts.suspension2 === PUNISHMENT_LIMITS.suspension2 &&
    counts.disqualification === 0;
  return isRedCardMissing ? 'redCard' : null;
}
