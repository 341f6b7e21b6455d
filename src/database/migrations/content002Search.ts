export const content002Search = '';
