// Released data: never regenerate these files. Every later version must open them whole.
import { readFileSync } from 'node:fs';

export const VERSION_1_BYTES = readFileSync('test/fixtures/version1.db');
export const VERSION_2_BYTES = readFileSync('test/fixtures/version2.db');
export const BACKUP_1_BYTES = readFileSync('test/fixtures/backup1.jsonl');
export const BACKUP_2_BYTES = readFileSync('test/fixtures/backup2.jsonl');
