export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function floorToSecond(durationMs: number): number {
  return Math.floor(durationMs / SECOND_MS) * SECOND_MS;
}

export function ceilToSecond(durationMs: number): number {
  return Math.ceil(durationMs / SECOND_MS) * SECOND_MS;
}

/** Zero if the device time was set back to before `sinceMs`. */
export function getElapsedMs(sinceMs: number, nowMs: number): number {
  return Math.max(0, nowMs - sinceMs);
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function splitDuration(durationMs: number): {
  minutes: number;
  seconds: number;
} {
  return {
    minutes: Math.floor(durationMs / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}

/** mm:ss, rounded down. */
export function formatClock(clockMs: number): string {
  const {minutes, seconds} = splitDuration(clockMs);
  return `${formatTwoDigits(minutes)}:${formatTwoDigits(seconds)}`;
}

/** m:ss, rounded up, so that 0:00 shows only when no time remains. */
export function formatCountdown(remainingMs: number): string {
  const {minutes, seconds} = splitDuration(ceilToSecond(remainingMs));
  return `${minutes}:${formatTwoDigits(seconds)}`;
}
