import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Dialog, DialogActions } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showErrorToast, showToast } from '@/components/toast';
import { MAX_NOTE_LENGTH, type Highlight } from '@/domain/marks';
import { usePreference } from '@/hooks/usePreference';
import { describeError } from '@/i18n/i18n';
import { useRuntime } from '@/runtime/RuntimeContext';
import { saveNote } from '../markEditing';
import { NOTE_DRAFTS, setNoteDraft, type NoteDraft } from '../noteDrafts';
import { MarkQuote } from './MarkQuote';

interface NoteFieldProps {
    readonly initialText: string;
    readonly errorMessage: string | null;
    onChange(text: string): void;
}

/** Has no `maxLength`, which would cut pasted text without a word. */
function NoteField({ initialText, errorMessage, onChange }: NoteFieldProps) {
    const { t } = useTranslation(['annotations', 'errors']);
    const [text, setText] = useState(initialText);
    const isTooLong = text.trim().length > MAX_NOTE_LENGTH;
    return (
        <Box gap="xs">
            <TextField
                label={t('editor.label')}
                value={text}
                onChangeText={(nextText) => {
                    setText(nextText);
                    onChange(nextText);
                }}
                errorMessage={isTooLong ? t('errors:noteTooLong') : errorMessage}
                multiline
                autoFocus
                textAlignVertical="top"
                style={{ minHeight: 112, maxHeight: 200 }}
            />
            <Text variant="small" color={isTooLong ? 'error' : 'secondary'} textAlign="right">
                {t('editor.length', { length: text.length, maxLength: MAX_NOTE_LENGTH })}
            </Text>
        </Box>
    );
}

interface NoteEditorProps {
    readonly bookId: string;
    readonly highlights: readonly Highlight[];
}

/** Open while the book has a note draft. A tap outside it saves, and Cancel can be undone. */
export function NoteEditor({ bookId, highlights }: NoteEditorProps) {
    const { t } = useTranslation(['annotations', 'common']);
    const { core } = useRuntime();
    const [{ [bookId]: openDraft }] = usePreference(NOTE_DRAFTS);
    // The last draft stays while the dialog fades out.
    const [draft, setDraft] = useState(openDraft);
    if (openDraft && openDraft !== draft) setDraft(openDraft);

    function storeDraft(nextDraft: NoteDraft | null): void {
        if (!nextDraft) Keyboard.dismiss();
        setNoteDraft(core, bookId, nextDraft).catch(showErrorToast);
    }

    const saving = useMutation({
        mutationFn: ({ highlightId, text }: NoteDraft) => saveNote(core, highlightId, text),
        onSuccess: () => storeDraft(null),
    });

    if (!draft) return null;
    const highlight = highlights.find(({ id }) => id === draft.highlightId);

    const discardDraft = (): void => {
        saving.reset();
        storeDraft(null);
        if (draft.text.trim() === (highlight?.note ?? '')) return;
        const action = { label: t('common:undo'), onPress: () => storeDraft(draft) };
        showToast(t('editor.discarded'), { tone: 'info', action });
    };

    return (
        <Dialog
            isOpen={openDraft !== undefined}
            title={t('editor.title')}
            onClose={() => saving.mutate(draft)}
        >
            {highlight && <MarkQuote mark={highlight} lineCount={3} />}
            <NoteField
                key={draft.highlightId}
                initialText={draft.text}
                errorMessage={saving.isError ? describeError(saving.error) : null}
                onChange={(text) => {
                    saving.reset();
                    if (openDraft) storeDraft({ ...draft, text });
                }}
            />
            <DialogActions>
                <Button
                    variant="secondary"
                    label={t('common:cancel')}
                    onPress={discardDraft}
                    flexGrow={1}
                />
                <Button
                    label={t('common:save')}
                    onPress={() => saving.mutate(draft)}
                    flexGrow={1}
                />
            </DialogActions>
        </Dialog>
    );
}
