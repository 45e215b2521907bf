import { z } from 'zod/v3';
import { instantSchema } from './fieldSchemas';

/** A TV's name, and the versions of the documents that it has drawn. */
export const drawnBoardSchema = z.object({
  name: z.string(),
  configUpdatedAt: instantSchema,
  snapshotGeneratedAt: instantSchema.optional(),
});

export const acknowledgementSchema = drawnBoardSchema.extend({ updatedAt: instantSchema });

export type DrawnBoard = z.infer<typeof drawnBoardSchema>;
export type Acknowledgement = z.infer<typeof acknowledgementSchema> & { installationId: string };
