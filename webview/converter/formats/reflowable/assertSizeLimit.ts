import { AppError } from '@/domain/errors';

/** Throws `formatLimitExceeded` if `size` exceeds `maxSize`. */
export function assertSizeLimit(name: string, size: number, maxSize: number): void {
    if (size > maxSize) {
        throw new AppError(
            'formatLimitExceeded',
            `${name}: size ${size} exceeds maxSize ${maxSize}`,
        );
    }
}
