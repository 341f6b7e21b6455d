const MEBIBYTE = 1024 ** 2;

/** TXT, Markdown and HTML files, whose whole text is held in memory. */
export const MAX_TEXT_FILE_SIZE = 64 * MEBIBYTE;

/** FB2, RTF, MOBI and DOCX files and expanded CHM contents, which are mostly images when large. */
export const MAX_ILLUSTRATED_FILE_SIZE = 200 * MEBIBYTE;

/** One expanded XML part of a DOCX or PPTX file. It is parsed into a DOM. */
export const MAX_DOCUMENT_PART_SIZE = 64 * MEBIBYTE;

/** One expanded sheet or string table of an XLSX file. It is parsed without a DOM. */
export const MAX_SHEET_PART_SIZE = 128 * MEBIBYTE;

/** In characters. Text that runs this long without a heading continues in a new chapter. */
export const MAX_CHAPTER_LENGTH = 200_000;

/** Cells with a value in one sheet. */
export const MAX_CELL_COUNT = 1_000_000;
