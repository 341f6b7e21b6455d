export const library003Import = '';
