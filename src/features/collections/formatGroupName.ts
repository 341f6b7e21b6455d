import type { BookGroup } from '@/domain/bookListing';

export function formatGroupName({ kind, name }: BookGroup): string {
    return kind === 'tag' ? `#${name}` : name;
}
