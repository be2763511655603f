CREATE TABLE `health_saves` (
	`rideId` text PRIMARY KEY NOT NULL,
	`tries` integer DEFAULT 0 NOT NULL,
	`error` text,
	FOREIGN KEY (`rideId`) REFERENCES `rides`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `data_pages` (
	`id` text PRIMARY KEY NOT NULL,
	`device` text NOT NULL,
	`order` integer NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`slots` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `late_heart_rates` (
	`id` integer PRIMARY KEY NOT NULL,
	`recordingKey` integer NOT NULL,
	`readings` blob NOT NULL,
	FOREIGN KEY (`recordingKey`) REFERENCES `recordings`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `late_heart_rates_by_recording` ON `late_heart_rates` (`recordingKey`);--> statement-breakpoint
CREATE TABLE `log_chunks` (
	`id` integer PRIMARY KEY NOT NULL,
	`recordingKey` integer NOT NULL,
	`firstMs` integer NOT NULL,
	`source` text NOT NULL,
	`entries` blob NOT NULL,
	FOREIGN KEY (`recordingKey`) REFERENCES `recordings`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `log_chunks_by_time` ON `log_chunks` (`recordingKey`,`firstMs`);--> statement-breakpoint
CREATE TABLE `recordings` (
	`key` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`rideId` text NOT NULL,
	`stage` text NOT NULL,
	`zeroAtMs` integer NOT NULL,
	`endMs` integer,
	`cutOffMs` integer,
	`autoSegmentsUnlocked` integer DEFAULT false NOT NULL,
	`importedCount` integer DEFAULT 0 NOT NULL,
	`importedUntilMs` integer,
	`revision` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`rideId`) REFERENCES `rides`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `recordings_rideId_unique` ON `recordings` (`rideId`);--> statement-breakpoint
CREATE INDEX `recordings_by_stage` ON `recordings` (`stage`);--> statement-breakpoint
CREATE TABLE `removed_rides` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ride_results` (
	`rideId` text PRIMARY KEY NOT NULL,
	`revision` integer NOT NULL,
	`outline` blob NOT NULL,
	`figures` text NOT NULL,
	`profile` blob NOT NULL,
	`lines` blob NOT NULL,
	FOREIGN KEY (`rideId`) REFERENCES `rides`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `rides` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`startedAt` text NOT NULL,
	`endedAt` text,
	`utcOffsetMin` integer NOT NULL,
	`state` text NOT NULL,
	`movingTimeS` real DEFAULT 0 NOT NULL,
	`elapsedTimeS` real DEFAULT 0 NOT NULL,
	`distanceM` real DEFAULT 0 NOT NULL,
	`ascentM` real DEFAULT 0 NOT NULL,
	`descentM` real DEFAULT 0 NOT NULL,
	`maxElevM` real,
	`minElevM` real,
	`maxSpeedMps` real DEFAULT 0 NOT NULL,
	`avgHr` real,
	`maxHr` integer,
	`healthSaved` integer DEFAULT false NOT NULL,
	`uploadStatus` text DEFAULT 'none' NOT NULL,
	`remoteActivityId` text,
	`plannedRouteId` text
);
--> statement-breakpoint
CREATE INDEX `rides_by_start` ON `rides` (`state`,`startedAt`,`id`);--> statement-breakpoint
CREATE TABLE `track_chunks` (
	`rideId` text NOT NULL,
	`revision` integer NOT NULL,
	`position` integer NOT NULL,
	`points` blob NOT NULL,
	PRIMARY KEY(`rideId`, `revision`, `position`),
	FOREIGN KEY (`rideId`) REFERENCES `rides`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `routes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`distanceM` real NOT NULL,
	`ascentM` real,
	`importedAt` text NOT NULL,
	`outline` text NOT NULL,
	`climbs` text NOT NULL,
	`waypoints` text NOT NULL,
	`visits` text NOT NULL,
	`profile` text,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `uploads` (
	`rideId` text PRIMARY KEY NOT NULL,
	`uploadId` text,
	`failedTries` integer DEFAULT 0 NOT NULL,
	`polls` integer DEFAULT 0 NOT NULL,
	`waitFromMs` integer DEFAULT 0 NOT NULL,
	`waitMs` integer DEFAULT 0 NOT NULL,
	`reason` text,
	FOREIGN KEY (`rideId`) REFERENCES `rides`(`id`) ON UPDATE no action ON DELETE cascade
);
