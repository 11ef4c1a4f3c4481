CREATE TABLE `audio_programs` (
	`work_id` text PRIMARY KEY NOT NULL,
	`encoding` text NOT NULL,
	`sample_rate` integer NOT NULL,
	`frame_count` integer NOT NULL,
	`track_count` integer NOT NULL,
	`has_distance_attenuation` integer NOT NULL,
	`detected_layout` text NOT NULL,
	`user_labels` text,
	`ignored_adm_parameters` text NOT NULL,
	FOREIGN KEY (`work_id`) REFERENCES `works`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `measurements` (
	`work_id` text PRIMARY KEY NOT NULL,
	`measurement` text,
	`error` text,
	`is_packed` integer NOT NULL,
	FOREIGN KEY (`work_id`) REFERENCES `works`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `object_tracks` (
	`work_id` text NOT NULL,
	`source_index` integer NOT NULL,
	`object_id` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`track_index` integer NOT NULL,
	`keyframes` blob NOT NULL,
	PRIMARY KEY(`work_id`, `source_index`),
	FOREIGN KEY (`work_id`) REFERENCES `works`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `playlist_items` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`playlist_id` text NOT NULL,
	`position` integer NOT NULL,
	`content_hash` text NOT NULL,
	`title` text NOT NULL,
	`artist` text NOT NULL,
	`address` text,
	FOREIGN KEY (`playlist_id`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `playlist_items_position` ON `playlist_items` (`playlist_id`,`position`);--> statement-breakpoint
CREATE TABLE `playlists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`updated_at` text NOT NULL,
	`file_hash` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `video_actuals` (
	`work_id` text NOT NULL,
	`variant_id` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`frame_rate` real,
	`codec` text NOT NULL,
	PRIMARY KEY(`work_id`, `variant_id`),
	FOREIGN KEY (`work_id`) REFERENCES `works`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `video_variants` (
	`work_id` text NOT NULL,
	`id` text NOT NULL,
	`declared_height` integer NOT NULL,
	`declared_bitrate_kbps` real NOT NULL,
	`min_bandwidth_kbps` real,
	`uri` text,
	`offset` integer,
	`byte_count` integer NOT NULL,
	`sha256` text NOT NULL,
	PRIMARY KEY(`work_id`, `id`),
	FOREIGN KEY (`work_id`) REFERENCES `works`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `works` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`source` text NOT NULL,
	`uri` text NOT NULL,
	`local_path` text,
	`content_hash` text NOT NULL,
	`declared_hash` text,
	`byte_count` integer NOT NULL,
	`title` text NOT NULL,
	`artist` text NOT NULL,
	`album` text,
	`track_number` integer,
	`genre` text,
	`year` integer,
	`credits` text NOT NULL,
	`artwork_path` text,
	`duration_ms` real NOT NULL,
	`channel_layout` text NOT NULL,
	`object_count` integer NOT NULL,
	`format` text NOT NULL,
	`added_at` text NOT NULL,
	`last_played_at` text,
	`play_count` integer NOT NULL,
	`resume_position_ms` real NOT NULL,
	`favourite` integer NOT NULL,
	`download_state` text NOT NULL,
	`download_progress` real NOT NULL,
	`search_text` text NOT NULL,
	`title_sort_key` text NOT NULL,
	`artist_sort_key` text NOT NULL,
	`album_sort_key` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `works_content_hash_unique` ON `works` (`content_hash`);--> statement-breakpoint
CREATE INDEX `works_added_at` ON `works` (`added_at`);--> statement-breakpoint
CREATE INDEX `works_last_played_at` ON `works` (`last_played_at`);--> statement-breakpoint
CREATE INDEX `works_title_sort_key` ON `works` (`title_sort_key`);