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
CREATE INDEX `rides_by_start` ON `rides` (`state`,`startedAt`);--> statement-breakpoint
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
