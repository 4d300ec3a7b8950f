import { z } from 'npm:zod@4.7.3';

// Postgres and storage keys spell ids in lower case.
export const id = z.uuid().toLowerCase();
