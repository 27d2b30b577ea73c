import firstSchema from './01-first-schema.js';
import activeTracePerOwner from './02-active-trace-per-owner.js';

/** Step N takes the schema to version N. A released step never changes. */
export const MIGRATIONS = [firstSchema, activeTracePerOwner];
