import type { RootParamList } from '@/navigation/routes';

/** A search hit or a mark that another screen opens the reader at. */
export type ReaderTarget = NonNullable<RootParamList['Reader']['target']>;
