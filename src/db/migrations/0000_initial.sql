CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`status` text NOT NULL,
	`error_code` text,
	`refusal` text,
	`range_start` text,
	`range_end` text,
	`has_cycle_data` integer NOT NULL,
	`has_notes` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `chat_messages_by_time` ON `chat_messages` (`created_at`);--> statement-breakpoint
CREATE INDEX `chat_messages_by_status` ON `chat_messages` (`status`);--> statement-breakpoint
CREATE TABLE `insights` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`metrics` text NOT NULL,
	`range_start` text NOT NULL,
	`range_end` text NOT NULL,
	`evidence_grade` text NOT NULL,
	`evidence_day_count` integer,
	`rating` integer NOT NULL,
	`has_cycle_data` integer NOT NULL,
	`created_date` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `muted_topics` (
	`id` text PRIMARY KEY NOT NULL,
	`metrics` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cycle_reviews` (
	`start_date` text PRIMARY KEY NOT NULL,
	`length_days` integer NOT NULL,
	`decision` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `activities` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`minutes` integer NOT NULL,
	`intensity` text,
	`steps` integer,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `cycle_events` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`flow` integer,
	`symptoms` text NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`start_at` text NOT NULL,
	`start_offset_minutes` integer NOT NULL,
	`end_at` text,
	`end_offset_minutes` integer,
	`local_date` text NOT NULL,
	`source` text NOT NULL,
	`external_id` text,
	`data_origin` text,
	`is_hidden` integer NOT NULL,
	`note` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `entries` (`local_date`,`start_at`,`id`);--> statement-breakpoint
CREATE INDEX `entries_by_type` ON `entries` (`type`,`local_date`,`start_at`,`id`);--> statement-breakpoint
CREATE TABLE `gut_checks` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`bristol` integer,
	`bloating` integer,
	`pain` integer,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `meals` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`meal_type` text NOT NULL,
	`items` text NOT NULL,
	`trigger_tags` text NOT NULL,
	`photo_file_name` text,
	`guidance` text,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `meals_with_photo` ON `meals` (`photo_file_name`) WHERE photo_file_name is not null;--> statement-breakpoint
CREATE TABLE `moods` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`mood` integer NOT NULL,
	`energy` integer,
	`stress` integer,
	`factors` text NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sleep_sessions` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`duration_min` integer NOT NULL,
	`stages` text NOT NULL,
	`quality` integer,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `substances` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`amount` real NOT NULL,
	`unit` text NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `substances_by_kind` ON `substances` (`kind`,`name`);--> statement-breakpoint
CREATE TABLE `weights` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`value_kg` real NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `orphaned_annotations` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`data_origin` text,
	`start_at` text NOT NULL,
	`end_at` text,
	`local_date` text NOT NULL,
	`updated_at` text NOT NULL,
	`is_hidden` integer NOT NULL,
	`quality` integer
);
--> statement-breakpoint
CREATE TABLE `record_links` (
	`record_id` text PRIMARY KEY NOT NULL,
	`copy_id` text NOT NULL,
	`local_date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `record_links_by_copy` ON `record_links` (`copy_id`);--> statement-breakpoint
CREATE INDEX `record_links_by_date` ON `record_links` (`local_date`);--> statement-breakpoint
CREATE TABLE `skipped_records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_states` (
	`type` text PRIMARY KEY NOT NULL,
	`changes_token` text NOT NULL,
	`synced_date` text NOT NULL,
	`first_sync_at` text NOT NULL,
	`unread_start_date` text,
	`unread_end_date` text
);
--> statement-breakpoint
CREATE TABLE `vital_samples` (
	`id` text PRIMARY KEY NOT NULL,
	`metric` text NOT NULL,
	`value` real NOT NULL,
	`unit` text NOT NULL,
	`at` text NOT NULL,
	`offset_minutes` integer NOT NULL,
	`local_date` text NOT NULL,
	`source` text NOT NULL,
	`external_id` text,
	`data_origin` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `vital_samples_external_id_unique` ON `vital_samples` (`external_id`);--> statement-breakpoint
CREATE INDEX `vital_samples_by_metric` ON `vital_samples` (`metric`,`local_date`,`at`,`value`);--> statement-breakpoint
CREATE INDEX `user_entered_vital_samples` ON `vital_samples` (`local_date`,`at`,`id`) WHERE source <> 'import';