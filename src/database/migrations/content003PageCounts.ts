export const content003PageCounts = '';
