export const library004Sync = '';
