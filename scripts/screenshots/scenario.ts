import type {Settings} from 'data/storage/settingsSchema';
import type {Match} from 'rules/types';

import type {TouchDriver} from '../../dev/automation/TouchDriver';
import type {SwitchName} from '../../dev/switches';

/** The device time at which each page loads. */
export const NOW_MS = new Date(2027, 0, 16, 18, 0).getTime();

export interface Scenario {
  matches?: Match[];
  settings?: Partial<Settings>;
  /** Stored as they are, over those of `matches`. */
  storageItems?: Record<string, string>;
  switchNames?: SwitchName[];
  /** The `testID` values to tap, in order. */
  taps?: string[];
  /** Runs after `taps`. */
  perform?(driver: TouchDriver): Promise<unknown>;
  /** Shrinks the window as an open keyboard does. */
  hasKeyboard?: boolean;
}
