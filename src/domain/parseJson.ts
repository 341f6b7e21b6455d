import type { z } from 'zod';

/** Returns null unless `json` is well-formed and satisfies `schema`. */
export function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value | null {
    try {
        return schema.parse(JSON.parse(json));
    } catch {
        return null;
    }
}
