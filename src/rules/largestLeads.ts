import {sortByMoment} from './periods';
import type {BySide, Goal} from './types';

/** The largest lead that each team held, or 0 for a team that never led. */
export function getLargestLeads(goals: readonly Goal[]): BySide<number> {
  const largestLeads = {home: 0, away: 0};
  let homeLead = 0;
  for (const {side} of sortByMoment(goals)) {
    homeLead += side === 'home' ? 1 : -1;
    largestLeads.home = Math.max(largestLeads.home, homeLead);
    largestLeads.away = Math.max(largestLeads.away, 0 - homeLead);
  }
  return largestLeads;
}
