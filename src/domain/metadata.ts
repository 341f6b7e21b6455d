import { z } from 'zod';
import { workDetailsSchema } from './work';

/** What a file declares about itself. A field is absent where the file has no value. */
export const bookMetadataSchema = z.object({
    title: z.string().optional(),
    /** Several authors are joined by " & ". */
    author: z.string().optional(),
    /** Plain text. */
    description: z.string().optional(),
    subjects: z.array(z.string()).optional(),
    series: z.string().optional(),
    seriesIndex: z.number().optional(),
    language: z.string().optional(),
    /** PDF, DjVu and comics only. */
    pageCount: z.number().optional(),
    workId: z.string().optional(),
    work: workDetailsSchema.optional(),
});

export type BookMetadata = z.infer<typeof bookMetadataSchema>;
