import { parseName } from './name';

export const MAX_COLLECTION_NAME_LENGTH = 60;

export interface Collection {
    readonly id: string;
    readonly name: string;
    readonly sortOrder: number;
    readonly createdAt: number;
}

export function parseCollectionName(input: string): string {
    return parseName(input, MAX_COLLECTION_NAME_LENGTH);
}
