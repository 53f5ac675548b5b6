import type {MatchLayout} from './useMatchLayout';
import type {MatchCommands} from './useMatchViewModel';

/** The props that the parts of the match view share. */
export interface MatchPartProps {
  layout: MatchLayout;
  commands: MatchCommands;
}
