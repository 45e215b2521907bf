import { z } from 'zod/v3';

export const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

export const hexColorSchema = z.string().regex(HEX_COLOR_PATTERN);

/** An ISO 8601 instant in UTC. */
export const instantSchema = z.string().datetime();

/** A calendar date, `YYYY-MM-DD`, which no time zone can shift. */
export const dateSchema = z.string().date();

/** Returns a list schema that skips invalid items and reads a missing list as empty. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item, z.ZodTypeDef, unknown>) {
  return z
    .array(z.unknown())
    .catch([])
    .transform((items) =>
      items.flatMap((item) => {
        const result = itemSchema.safeParse(item);
        return result.success ? [result.data] : [];
      }),
    );
}
