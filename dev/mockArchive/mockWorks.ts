import type { WorkChapter, WorkOptions } from '../fixtures/workEpub';
import type { Revision } from './mockProtocol';

export interface MockWork extends WorkOptions {
    readonly ratingId: number;
    /** How the work's page or download misbehaves. */
    readonly behavior?:
        'adultNotice' | 'restricted' | 'rateLimited' | 'htmlDownload' | 'noDownload';
}

const CHAPTER_OPENINGS = [
    [
        'Low Water',
        'The ferry had not run since October, and the keeper had stopped pretending that it would.',
    ],
    [
        'The Ledger',
        'Someone had been writing in the margins of the tide tables, in green ink, for years.',
    ],
    [
        'A Light Offshore',
        'On the ninth night the light answered, two long and one short, from where no island was.',
    ],
    ['The Crossing', 'They took the small boat, because the large one would have been missed.'],
    ['Landfall', 'The sand was warm, which in January was the first thing to be afraid of.'],
] as const;

const CHAPTERS: WorkChapter[] = CHAPTER_OPENINGS.map(([title, opening]) => ({
    title,
    paragraphs: [
        opening,
        `She wrote “${title}” at the head of a clean page, and then sat listening to the weather until the lamp needed oil.`,
    ],
}));

const CHAPTER_COUNTS: Record<Revision, number> = { first: 3, longer: 5, shorter: 2 };

function createOneShot(
    workId: string,
    title: string,
    summary: string,
    behavior?: MockWork['behavior'],
): MockWork {
    const isAdult = behavior === 'adultNotice';
    const chapters = [{ title, paragraphs: [summary] }];
    return {
        workId,
        title,
        summary,
        behavior,
        chapters,
        author: 'Anonymous',
        fandom: 'Original Work',
        plannedChapterCount: 1,
        rating: isAdult ? 'Mature' : 'General Audiences',
        ratingId: isAdult ? 12 : 10,
    };
}

export function listMockWorks(revision: Revision): MockWork[] {
    return [
        {
            workId: '101',
            title: 'The Keeper of Small Lights',
            author: 'Anonymous',
            summary: 'A lighthouse keeper finds that someone has been answering her lamp.',
            fandom: 'Sea Legends',
            rating: 'Teen And Up Audiences',
            ratingId: 11,
            tags: ['Slow Burn', 'Lighthouses', 'Found Family', 'Epistolary'],
            chapters: CHAPTERS.slice(0, CHAPTER_COUNTS[revision]),
        },
        createOneShot(
            '102',
            'Tea at the End of the Line',
            'Two conductors, one thermos, and the last tram of the year.',
        ),
        createOneShot(
            '103',
            'After the Masquerade',
            'This work shows the adult content notice first.',
            'adultNotice',
        ),
        createOneShot('104', 'Members Only', 'This work needs a login.', 'restricted'),
        createOneShot(
            '105',
            'Rush Hour',
            'The download of this work answers with status 429.',
            'rateLimited',
        ),
        createOneShot(
            '106',
            'Paper Moon',
            'The download of this work answers with an HTML page.',
            'htmlDownload',
        ),
        createOneShot('107', 'Under Wraps', 'This work has no download link.', 'noDownload'),
    ];
}
