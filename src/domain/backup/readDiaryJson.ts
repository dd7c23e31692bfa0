import { BackupError } from './BackupError';
import { diaryCopyRule } from './copyRules';
import type { DiaryCopy } from './diaryCopy';
import { FORMAT } from './format';
import { isRecord } from './valueRules';

/** Gives a copy that is safe to store, or throws a `BackupError` that names the cause. */
export function readDiaryJson(bytes: Uint8Array): DiaryCopy {
  const json = parsed(decoded(bytes));
  if (!isRecord(json) || json.format !== FORMAT.format) throw new BackupError('foreign');
  if (Number(json.version) > FORMAT.version) throw new BackupError('newer');
  if (json.version !== FORMAT.version) throw new BackupError('badValue', 'version');

  const copy = diaryCopyRule(json);
  checkIdsDiffer(copy);
  checkMeals(copy);
  return copy;
}

function decoded(bytes: Uint8Array): string {
  try {
    // As a stream, so that a file cut off inside a letter is not blamed on its encoding.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupError('notUtf8');
  }
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const couldBeOurs = text === '' || text.includes(`"${FORMAT.format}"`);
    throw new BackupError(couldBeOurs ? 'cutOff' : 'foreign');
  }
}

/** Of two records with one id, only one could be stored. */
function checkIdsDiffer(copy: DiaryCopy): void {
  const photoIds = new Set<string>();
  for (const kind of ['foods', 'meals', 'movements', 'readings'] as const) {
    const ids = new Set<string>();
    copy[kind].forEach((record, index) => {
      if (!addNew(ids, record.id)) throw new BackupError('badValue', `${kind}.${index}.id`);
      if ('photos' in record && !record.photos.every((photo) => addNew(photoIds, photo.id))) {
        throw new BackupError('badValue', `${kind}.${index}.photos`);
      }
    });
  }
}

function addNew(ids: Set<string>, id: string): boolean {
  const isNew = !ids.has(id);
  ids.add(id);
  return isNew;
}

function checkMeals({ meals, foods }: DiaryCopy): void {
  const foodIds = new Set(foods.map((food) => food.id));
  meals.forEach((meal, index) => {
    if (!meal.foods.every((food) => foodIds.has(food.id))) {
      throw new BackupError('badValue', `meals.${index}.foods`);
    }
    if ((meal.lat === null) !== (meal.lng === null)) {
      throw new BackupError('badValue', `meals.${index}.${meal.lat === null ? 'lat' : 'lng'}`);
    }
  });
}
