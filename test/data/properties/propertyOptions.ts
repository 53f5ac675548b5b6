const DEFAULT_RUN_COUNT = 200;
const DEFAULT_SEED = 1;

function readInteger(variableName: string, defaultValue: number) {
  const text = process.env[variableName];
  if (text === undefined) {
    return defaultValue;
  }
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(
      `${variableName} must be a positive integer, not "${text}"`,
    );
  }
  return Number(text);
}

export const PROPERTY_OPTIONS = {
  numRuns: readInteger('PROPERTY_RUN_COUNT', DEFAULT_RUN_COUNT),
  seed: readInteger('PROPERTY_SEED', DEFAULT_SEED),
};

/** Grows with the run count, so that a long run does not hit Jest's timeout. */
export const PROPERTY_TIMEOUT_MS = 120_000 + PROPERTY_OPTIONS.numRuns * 200;
