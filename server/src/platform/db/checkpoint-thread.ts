import { DatabaseSync } from 'node:sqlite';
import { serveCalls } from '../thread.ts';

serveCalls((path: string) => {
  // Requests' reads are over in a moment. It does not wait for a backup's, or a scrub's.
  using database = new DatabaseSync(path, { timeout: 200 });
  database.exec('pragma synchronous = full; pragma wal_checkpoint(truncate)');
});
