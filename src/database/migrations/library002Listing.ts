export const library002Listing = '';
