import { parseListing } from './parseListing';

function buildListing(fields: string): string {
    return `Path = /archive\nType = 7z\n\n----------\nPath = a.txt\nSize = 5\n${fields}\n`;
}

test.each([
    ['LZMA2:24', 16],
    ['BCJ LZMA:192m', 192],
    ['PPMD:o6:mem28', 256],
    ['m3:22', 4],
    ['v6:m3:1G', 1024],
    ['v6:m0:1G', 0],
    ['Deflate64', 0],
])('method %s has a dictionary of %d MiB', (method, mebibytes) => {
    const [item] = parseListing(buildListing(`Method = ${method}`));

    expect(item?.dictionarySize).toBe(mebibytes * 1024 ** 2);
});

test.each(['Folder = +', 'Attributes = RD drwxr-xr-x'])('"%s" marks a directory', (field) => {
    expect(parseListing(buildListing(field))).toMatchObject([{ isDirectory: true }]);
});
