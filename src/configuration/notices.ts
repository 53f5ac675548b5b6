export const NOTICE_TIMING = {
  durationMs: 4000,
  durationWithActionMs: 8000,
  /** A touch aimed at the top bar must not trigger an action that just appeared. */
  actionDelayMs: 300,
} as const;
