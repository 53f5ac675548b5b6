export const spacing = {xs: 4, sm: 8, md: 12, lg: 16} as const;

export const radii = {tile: 8, button: 14, panel: 20, large: 24} as const;

export const sizes = {
  touchTarget: 48,
  compactTouchTarget: 44,
  icon: 22,
  smallIcon: 16,
  backButtonWidth: 60,
  maxContentWidth: 560,
  /** Below this safe-area height, screens that never scroll use their compact layout. */
  compactHeight: 640,
} as const;

export const opacities = {pressed: 0.6, disabled: 0.35} as const;

export const MOTION_MS = 150;

/** Limits of the system font scale. */
export const MAX_FONT_SCALE = 2;
export const MAX_FIXED_LAYOUT_FONT_SCALE = 1.3;
