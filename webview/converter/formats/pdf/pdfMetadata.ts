import type { BookMetadata } from '@/domain/metadata';

/** What editors and printer drivers write when the author gave no title or name. */
const PLACEHOLDER_PATTERN =
    /^(untitled|unknown|no title|microsoft (word|powerpoint) - .*|.*\.(docx?|rtf|odt|indd|qx[dp]|dvi|tex|pdf|ps|cdr))$/i;

function readTextField(info: object, name: string): string | undefined {
    const value: unknown = Reflect.get(info, name);
    const text = typeof value === 'string' ? value.replaceAll('\0', '').trim() : '';
    return text === '' || PLACEHOLDER_PATTERN.test(text) ? undefined : text;
}

/** Converts the document information dictionary, as pdf.js returns it. */
export function convertPdfInfo(info: object): BookMetadata {
    return {
        title: readTextField(info, 'Title'),
        author: readTextField(info, 'Author'),
        description: readTextField(info, 'Subject'),
        language: readTextField(info, 'Language'),
        subjects: readTextField(info, 'Keywords')
            ?.split(/\s*[,;]\s*/)
            .filter(Boolean),
    };
}
