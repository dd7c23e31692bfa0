CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dropped_photos` (
	`file_name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `food_aliases` (
	`key` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`food_id` text NOT NULL,
	FOREIGN KEY (`food_id`) REFERENCES `foods`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `aliases_by_food` ON `food_aliases` (`food_id`);--> statement-breakpoint
CREATE TABLE `foods` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`key` text NOT NULL,
	`locale` text NOT NULL,
	`is_generic` integer NOT NULL,
	`is_hidden` integer DEFAULT false NOT NULL,
	CONSTRAINT "food_locale" CHECK(locale IN ('en', 'ko')),
	CONSTRAINT "food_key" CHECK(key <> '')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `foods_key_unique` ON `foods` (`key`);--> statement-breakpoint
CREATE TABLE `health_days` (
	`day` text PRIMARY KEY NOT NULL,
	`steps` integer,
	`exercise_min` integer,
	`sleep_min` integer,
	`weight_kg` real
);
--> statement-breakpoint
CREATE TABLE `meal_foods` (
	`meal_id` text NOT NULL,
	`food_id` text NOT NULL,
	`source` text NOT NULL,
	`position` integer NOT NULL,
	PRIMARY KEY(`meal_id`, `food_id`),
	FOREIGN KEY (`meal_id`) REFERENCES `meals`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`food_id`) REFERENCES `foods`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "meal_food_source" CHECK(source IN ('parsed', 'photoSuggestion', 'manual'))
);
--> statement-breakpoint
CREATE INDEX `meal_foods_by_food` ON `meal_foods` (`food_id`,`meal_id`);--> statement-breakpoint
CREATE TABLE `meals` (
	`id` text PRIMARY KEY NOT NULL,
	`eaten_at` integer NOT NULL,
	`utc_offset` integer NOT NULL,
	`day` text GENERATED ALWAYS AS (date(eaten_at / 1000 + utc_offset * 60, 'unixepoch')) STORED NOT NULL,
	`slot` text NOT NULL,
	`text` text NOT NULL,
	`is_drink` integer NOT NULL,
	`status` text NOT NULL,
	`place_name` text,
	`lat` real,
	`lng` real,
	`removed_foods` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	CONSTRAINT "meal_slot" CHECK(slot IN ('breakfast', 'lunch', 'dinner', 'snack')),
	CONSTRAINT "meal_status" CHECK(status IN ('complete', 'toDescribe')),
	CONSTRAINT "meal_position" CHECK((lat IS NULL) = (lng IS NULL))
);
--> statement-breakpoint
CREATE INDEX `meals_by_time` ON `meals` (`eaten_at`);--> statement-breakpoint
CREATE INDEX `meals_by_day` ON `meals` (`day`,`eaten_at`);--> statement-breakpoint
CREATE INDEX `meals_by_status` ON `meals` (`status`,`eaten_at`);--> statement-breakpoint
CREATE TABLE `movements` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`utc_offset` integer NOT NULL,
	`day` text GENERATED ALWAYS AS (date(at / 1000 + utc_offset * 60, 'unixepoch')) STORED NOT NULL,
	`bristol` integer NOT NULL,
	`colour` text,
	`symptoms` text NOT NULL,
	`note` text,
	`created_at` integer NOT NULL,
	`undo_until` integer NOT NULL,
	CONSTRAINT "movement_bristol" CHECK(bristol IN (1, 2, 3, 4, 5, 6, 7)),
	CONSTRAINT "movement_colour" CHECK(colour IN ('brown', 'yellow', 'green', 'black', 'red', 'pale', 'other'))
);
--> statement-breakpoint
CREATE INDEX `movements_by_time` ON `movements` (`at`,`id`);--> statement-breakpoint
CREATE INDEX `movements_by_day` ON `movements` (`day`,`at`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`meal_id` text,
	`movement_id` text,
	`position` integer NOT NULL,
	`file_name` text NOT NULL,
	`taken_at` integer,
	`lat` real,
	`lng` real,
	FOREIGN KEY (`meal_id`) REFERENCES `meals`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`movement_id`) REFERENCES `movements`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "photo_has_one_entry" CHECK((meal_id IS NULL) <> (movement_id IS NULL))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `photos_file_name_unique` ON `photos` (`file_name`);--> statement-breakpoint
CREATE INDEX `photos_by_meal` ON `photos` (`meal_id`);--> statement-breakpoint
CREATE INDEX `photos_by_movement` ON `photos` (`movement_id`);--> statement-breakpoint
CREATE TABLE `place_lookups` (
	`meal_id` text PRIMARY KEY NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`meal_id`) REFERENCES `meals`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `readings` (
	`id` text PRIMARY KEY NOT NULL,
	`scope` text NOT NULL,
	`created_at` integer NOT NULL,
	`text` text NOT NULL,
	`entry_count` integer NOT NULL,
	`first_day` text NOT NULL,
	`last_day` text NOT NULL,
	CONSTRAINT "reading_scope" CHECK(scope IN ('last30', 'sixMonths'))
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`place_lookup` integer NOT NULL,
	`cloud_photo` integer NOT NULL,
	`six_month_reading` integer NOT NULL,
	`health_access` integer NOT NULL,
	`favorite_drink_food_id` text,
	`last_backup_at` integer,
	FOREIGN KEY (`favorite_drink_food_id`) REFERENCES `foods`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "settings_one_row" CHECK(id = 1),
	CONSTRAINT "settings_language" CHECK(language IN ('system', 'en', 'ko'))
);
