import { z } from 'zod';

/** A spreadsheet to save under `filename`, as UTF-8. */
export const csvFile = z.object({ filename: z.string(), csv: z.string() });
export type CsvFile = z.infer<typeof csvFile>;
