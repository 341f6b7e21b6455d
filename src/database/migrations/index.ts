import { content001Tables } from './content001Tables';
import { content002Search } from './content002Search';
import { content003PageCounts } from './content003PageCounts';
import { content004WordLists } from './content004WordLists';
import { library001Tables } from './library001Tables';
import { library002Listing } from './library002Listing';
import { library003Import } from './library003Import';
import { library004Sync } from './library004Sync';

// A released migration never changes. To change a schema, append a migration.
export const LIBRARY_MIGRATIONS = [
    library001Tables,
    library002Listing,
    library003Import,
    library004Sync,
];
export const CONTENT_MIGRATIONS = [
    content001Tables,
    content002Search,
    content003PageCounts,
    content004WordLists,
];
