import { useRef, useState } from 'react';
import { AppError } from '@/domain/errors';
import { pdfPasswords } from './pdfPasswords';

/** Only the page view can test a password, so `tryPassword` settles when that view loads or refuses. */
export function usePdfPassword(contentId: string) {
    const [password, setPassword] = useState(pdfPasswords.get(contentId));
    const [isLocked, setIsLocked] = useState(false);
    const [isPromptOpen, setIsPromptOpen] = useState(false);
    const attemptRef = useRef<{ resolve(): void; reject(error: AppError): void }>(null);

    return {
        password,
        isLocked,
        isPromptOpen,
        openPrompt: () => setIsPromptOpen(true),
        closePrompt: () => setIsPromptOpen(false),
        tryPassword(candidate: string): Promise<void> {
            setPassword(candidate);
            setIsLocked(false);
            return new Promise((resolve, reject) => (attemptRef.current = { resolve, reject }));
        },
        acceptPassword(): void {
            if (password !== undefined) pdfPasswords.set(contentId, password);
            attemptRef.current?.resolve();
        },
        rejectPassword(): void {
            setIsLocked(true);
            setIsPromptOpen(true);
            attemptRef.current?.reject(
                new AppError('passwordIncorrect', 'the PDF view refused the password'),
            );
        },
    };
}
