/** The passwords that the user has entered in this run, by `contentId`. They are never stored. */
export const pdfPasswords = new Map<string, string>();
