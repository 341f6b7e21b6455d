import { z } from 'zod';
import { definePreference } from '@/core/preferences';
import { ALL_BOOKS, bookFilterSchema, bookSortSchema } from '@/domain/bookListing';

export const LIBRARY_FILTER = definePreference('libraryFilter', bookFilterSchema, ALL_BOOKS);
export const LIBRARY_SORT = definePreference('librarySort', bookSortSchema, 'recent');
export const LIBRARY_LAYOUT = definePreference('libraryLayout', z.enum(['grid', 'list']), 'grid');
