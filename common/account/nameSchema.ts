import { z } from 'zod/v3';
import { MAX_NAME_LENGTH } from '../board/config';

/** The form that renames a home or a TV. */
export const nameFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(MAX_NAME_LENGTH, `A name has at most ${MAX_NAME_LENGTH} characters`),
});
