/** Returns a function that opens the system picker and imports what the user picks. */
export function usePickFiles(): (source: 'files' | 'cloudDrive') => void {
    return () => undefined;
}
