import * as v from 'valibot';

const FORMAT_VERSION = 1;

export const CURRENT_MATCH_KEY = 'currentMatch';
export const SETTINGS_KEY = 'settings';
export const FINISHED_MATCH_KEY_PREFIX = 'finishedMatch:';
export const BACKUP_KEY_PREFIX = 'backup:';

const versionedJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({formatVersion: v.literal(FORMAT_VERSION)}),
);

export function encodeValue(value: object): string {
  return JSON.stringify({formatVersion: FORMAT_VERSION, ...value});
}

/** Null if `text` is not JSON, has another format version or violates `schema`. */
export function decodeValue<Value>(
  schema: v.GenericSchema<Value>,
  text: string,
): Value | null {
  const json = v.safeParse(versionedJsonSchema, text);
  if (!json.success) {
    return null;
  }
  const result = v.safeParse(schema, json.output);
  return result.success ? result.output : null;
}
