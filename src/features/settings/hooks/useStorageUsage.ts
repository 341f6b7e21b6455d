import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { measureStorage } from '../storageUsage';

/** Measures once for each visit, since that reads every directory. */
export function useStorageUsage() {
    return useDatabaseQuery({ key: ['storageUsage'], tables: [], load: measureStorage });
}
