import { AppError } from '@/domain/errors';

export function createDamageError(message: string): AppError {
    return new AppError('fileDamaged', `DjVu: ${message}`);
}

export function assertWithinLimit(name: string, value: number, limit: number): void {
    if (value > limit) {
        throw new AppError('formatLimitExceeded', `DjVu: ${name} ${value} exceeds ${limit}`);
    }
}
