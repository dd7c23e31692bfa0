import { BackupError } from './BackupError';

/**
 * Gives the value with its type, or throws. The forms use yup, which is too slow for the million
 * values of a long diary.
 */
export type Rule<T> = (value: unknown) => T;

export function ruleFor<T>(fits: (value: unknown) => value is T): Rule<T> {
  return (value) => {
    if (fits(value)) return value;
    throw new BackupError('badValue');
  };
}

export const text = ruleFor((value) => typeof value === 'string');
export const flag = ruleFor((value) => typeof value === 'boolean');
export const amount = ruleFor((value): value is number => Number.isFinite(value));

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

const anyList = ruleFor<unknown[]>(Array.isArray);
const anyRecord = ruleFor(isRecord);

export function choiceOf<T>(choices: readonly T[]): Rule<T> {
  const allowed = new Set<unknown>(choices);
  return ruleFor((value): value is T => allowed.has(value));
}

export function narrowed<T>(rule: Rule<T>, holds: (value: T) => boolean): Rule<T> {
  return ruleFor((value): value is T => holds(rule(value)));
}

/** A key that is left out counts as null, since some tools drop nulls when they save. */
export function orNull<T>(rule: Rule<T>): Rule<T | null> {
  return (value) => (value === null || value === undefined ? null : rule(value));
}

export function listOf<T>(rule: Rule<T>): Rule<T[]> {
  return (value) => anyList(value).map((item, index) => checkAt(index, rule, item));
}

/** Keeps only the keys that have a rule. */
export function recordOf<T>(rules: { [Key in keyof T]: Rule<T[Key]> }): Rule<T> {
  return (value) => {
    const given = anyRecord(value);
    const checked = {} as T;
    for (const key in rules) checked[key] = checkAt(key, rules[key], given[key]);
    return checked;
  };
}

/** The path to a bad value is put together on the way out, so that good values pay nothing for it. */
function checkAt<T>(key: string | number, rule: Rule<T>, value: unknown): T {
  try {
    return rule(value);
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    throw new BackupError('badValue', error.path ? `${key}.${error.path}` : String(key));
  }
}
