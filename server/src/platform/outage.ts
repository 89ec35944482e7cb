/** The database or the file store is out of reach or out of room. The same request may succeed later. */
export class Outage extends Error {
  constructor(service: 'The database' | 'File storage', cause: Error & { code?: string }) {
    super(`${service} is unavailable: ${cause.message || cause.code}`, { cause });
  }
}
