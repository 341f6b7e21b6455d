import { AppError } from './errors';

/** Collapses white space. Throws `nameInvalid` unless 1 to `maxLength` code points remain. */
export function parseName(input: string, maxLength: number): string {
    const name = input
        .normalize('NFC')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
    const length = [...name].length;
    if (length === 0 || length > maxLength)
        throw new AppError('nameInvalid', `name length ${length} is outside 1 to ${maxLength}`);
    return name;
}
