import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

// Metro cannot import .sql files, so the app reads the same statements from JSON.
const migrationsFolder = 'src/storage/migrations';
const statements = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql);
writeFileSync(`${migrationsFolder}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`);
