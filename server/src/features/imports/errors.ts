/** The whole file is unusable, and nothing was imported. */
export class ImportError extends Error {}

/** One row is unusable. The import skips it and continues. */
export class RowError extends Error {}
