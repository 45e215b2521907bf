import { z } from 'zod/v3';
import { instantSchema } from './fieldSchemas';

/** What one TV has drawn: config's `updatedAt` and the snapshot's `generatedAt`. */
export const acknowledgementSchema = z.object({
  installationId: z.string(),
  name: z.string(),
  configUpdatedAt: instantSchema.optional().catch(undefined),
  snapshotGeneratedAt: instantSchema.optional().catch(undefined),
  updatedAt: instantSchema,
});

export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
