import { unzlibSync } from 'fflate';
import { MOBI } from 'foliate-js/mobi.js';
import { removeEmptySkeletons } from './skeletonIndex';

export class MobiParser extends MOBI {
    constructor() {
        super({ unzlib: unzlibSync });
    }

    override async loadRecord(index: number): Promise<ArrayBuffer> {
        const record = await super.loadRecord(index);
        // The index's header record is followed by its entries, of which one record holds 2,000.
        const isSkeletonEntryRecord = index - 1 === this.headers.kf8?.skel;
        return isSkeletonEntryRecord ? removeEmptySkeletons(record) : record;
    }
}
