import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import type { BristolType } from '@/domain/bristol';
import { FOOD_SOURCES, LOCALES } from '@/domain/food';
import { MEAL_STATUSES, SLOTS } from '@/domain/meal';
import { STOOL_COLOURS } from '@/domain/movement';
import { READING_SCOPES } from '@/domain/reading';
import { LANGUAGE_CHOICES } from '@/domain/settings';
import { livedDayOf, oneOf } from './constraints';

export const meals = sqliteTable(
  'meals',
  {
    id: text('id').primaryKey(),
    eatenAt: integer('eaten_at').notNull(),
    utcOffset: integer('utc_offset').notNull(),
    day: text('day').notNull().generatedAlwaysAs(livedDayOf('eaten_at'), { mode: 'stored' }),
    slot: text('slot', { enum: SLOTS }).notNull(),
    text: text('text').notNull(),
    isDrink: integer('is_drink', { mode: 'boolean' }).notNull(),
    status: text('status', { enum: MEAL_STATUSES }).notNull(),
    placeName: text('place_name'),
    lat: real('lat'),
    lng: real('lng'),
    removedFoods: text('removed_foods', { mode: 'json' }).$type<string[]>().notNull(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (meal) => [
    index('meals_by_time').on(meal.eatenAt),
    index('meals_by_day').on(meal.day, meal.eatenAt),
    index('meals_by_status').on(meal.status, meal.eatenAt),
    check('meal_slot', oneOf('slot', SLOTS)),
    check('meal_status', oneOf('status', MEAL_STATUSES)),
    check('meal_position', sql`(lat IS NULL) = (lng IS NULL)`),
  ],
);

export const foods = sqliteTable(
  'foods',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    key: text('key').notNull().unique(),
    locale: text('locale', { enum: LOCALES }).notNull(),
    isGeneric: integer('is_generic', { mode: 'boolean' }).notNull(),
    isHidden: integer('is_hidden', { mode: 'boolean' }).notNull().default(false),
  },
  () => [check('food_locale', oneOf('locale', LOCALES)), check('food_key', sql`key <> ''`)],
);

/** Names that a food had before it was renamed or merged. */
export const foodAliases = sqliteTable(
  'food_aliases',
  {
    key: text('key').primaryKey(),
    name: text('name').notNull(),
    foodId: text('food_id')
      .notNull()
      .references(() => foods.id, { onDelete: 'cascade' }),
  },
  (alias) => [index('aliases_by_food').on(alias.foodId)],
);

export const mealFoods = sqliteTable(
  'meal_foods',
  {
    mealId: text('meal_id')
      .notNull()
      .references(() => meals.id, { onDelete: 'cascade' }),
    foodId: text('food_id')
      .notNull()
      .references(() => foods.id),
    source: text('source', { enum: FOOD_SOURCES }).notNull(),
    position: integer('position').notNull(),
  },
  (link) => [
    primaryKey({ columns: [link.mealId, link.foodId] }),
    index('meal_foods_by_food').on(link.foodId, link.mealId),
    check('meal_food_source', oneOf('source', FOOD_SOURCES)),
  ],
);

export const movements = sqliteTable(
  'movements',
  {
    id: text('id').primaryKey(),
    at: integer('at').notNull(),
    utcOffset: integer('utc_offset').notNull(),
    day: text('day').notNull().generatedAlwaysAs(livedDayOf('at'), { mode: 'stored' }),
    bristol: integer('bristol').$type<BristolType>().notNull(),
    colour: text('colour', { enum: STOOL_COLOURS }),
    symptoms: text('symptoms', { mode: 'json' }).$type<string[]>().notNull(),
    note: text('note'),
    createdAt: integer('created_at').notNull(),
    undoUntil: integer('undo_until').notNull(),
  },
  (movement) => [
    index('movements_by_time').on(movement.at, movement.id),
    index('movements_by_day').on(movement.day, movement.at),
    check('movement_bristol', sql`bristol IN (1, 2, 3, 4, 5, 6, 7)`),
    check('movement_colour', oneOf('colour', STOOL_COLOURS)),
  ],
);

export const photos = sqliteTable(
  'photos',
  {
    id: text('id').primaryKey(),
    mealId: text('meal_id').references(() => meals.id, { onDelete: 'cascade' }),
    movementId: text('movement_id').references(() => movements.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    fileName: text('file_name').notNull().unique(),
    takenAt: integer('taken_at'),
    lat: real('lat'),
    lng: real('lng'),
  },
  (photo) => [
    index('photos_by_meal').on(photo.mealId),
    index('photos_by_movement').on(photo.movementId),
    check('photo_has_one_entry', sql`(meal_id IS NULL) <> (movement_id IS NULL)`),
  ],
);

/** Photos that an entry has given up. Their files can go only once that write has committed. */
export const droppedPhotos = sqliteTable('dropped_photos', {
  fileName: text('file_name').notNull(),
});

export const healthDays = sqliteTable('health_days', {
  day: text('day').primaryKey(),
  steps: integer('steps'),
  exerciseMin: integer('exercise_min'),
  sleepMin: integer('sleep_min'),
  weightKg: real('weight_kg'),
});

export const readings = sqliteTable(
  'readings',
  {
    id: text('id').primaryKey(),
    scope: text('scope', { enum: READING_SCOPES }).notNull(),
    createdAt: integer('created_at').notNull(),
    text: text('text').notNull(),
    entryCount: integer('entry_count').notNull(),
    firstDay: text('first_day').notNull(),
    lastDay: text('last_day').notNull(),
  },
  () => [check('reading_scope', oneOf('scope', READING_SCOPES))],
);

/** At most one row. A diary without it has the first settings. */
export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    language: text('language', { enum: LANGUAGE_CHOICES }).notNull(),
    placeLookup: integer('place_lookup', { mode: 'boolean' }).notNull(),
    cloudPhoto: integer('cloud_photo', { mode: 'boolean' }).notNull(),
    sixMonthReading: integer('six_month_reading', { mode: 'boolean' }).notNull(),
    healthAccess: integer('health_access', { mode: 'boolean' }).notNull(),
    favoriteDrinkFoodId: text('favorite_drink_food_id').references(() => foods.id, {
      onDelete: 'set null',
    }),
    lastBackupAt: integer('last_backup_at'),
  },
  () => [
    check('settings_one_row', sql`id = 1`),
    check('settings_language', oneOf('language', LANGUAGE_CHOICES)),
  ],
);

/** Meals whose coordinates wait to be sent for a place name. */
export const placeLookups = sqliteTable('place_lookups', {
  mealId: text('meal_id')
    .primaryKey()
    .references(() => meals.id, { onDelete: 'cascade' }),
  attempts: integer('attempts').notNull().default(0),
});

/** A form that is put aside while the camera is open, since the phone may close the app behind it. */
export const drafts = sqliteTable('drafts', {
  id: text('id').primaryKey(),
  content: text('content', { mode: 'json' }).notNull(),
});
