import type {ViewStyle} from 'react-native';

import {colors} from './colors';
import {radii} from './metrics';

export const surfaces = {
  panel: {
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  /** The rim keeps the black team's surface visible on the black screen. */
  team: {borderColor: colors.lightRim, borderWidth: 1, overflow: 'hidden'},
} satisfies Record<string, ViewStyle>;
