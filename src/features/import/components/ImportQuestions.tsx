import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Dialog, DialogActions } from '@/components/Dialog';
import { TextField } from '@/components/TextField';
import { useImportState } from '../hooks/useImportState';
import { useOpenBook } from '../hooks/useOpenBook';
import type { ImportQuestion } from '../importer';

const ACCEPTED = { isAccepted: true };
const DECLINED = { isAccepted: false };

/** Asks the oldest open question. Closing the dialog declines it. */
export function ImportQuestions() {
    const { t } = useTranslation('importing');
    const openBook = useOpenBook();
    const openQuestion = useImportState((state) => state.questions[0]);
    // The last question stays on screen while the dialog fades out.
    const [question, setQuestion] = useState(openQuestion);
    if (openQuestion && openQuestion !== question) setQuestion(openQuestion);
    if (!question) return null;

    return (
        <Dialog
            isOpen={openQuestion !== undefined}
            title={t(`${question.kind}.title`)}
            message={t(`${question.kind}.message`, { title: question.title })}
            onClose={() => question.answer(DECLINED)}
        >
            {question.kind === 'duplicate' && (
                <DuplicateActions question={question} onOpen={() => openBook(question.bookId)} />
            )}
            {question.kind === 'shorterVersion' && <ShorterVersionActions question={question} />}
            {question.kind === 'password' && (
                <PasswordForm
                    key={question.id}
                    question={question}
                    wasIncorrect={question.wasIncorrect}
                />
            )}
        </Dialog>
    );
}

interface QuestionProps {
    readonly question: ImportQuestion;
}

function DuplicateActions({ question, onOpen }: QuestionProps & { onOpen(): void }) {
    const { t } = useTranslation('importing');
    const questions = useImportState((state) => state.questions);
    const duplicates = questions.filter(({ kind }) => kind === 'duplicate');
    const count = duplicates.length;
    return (
        <Box gap="s" marginTop="s">
            <Button
                label={t('duplicate.open')}
                onPress={() => {
                    question.answer(DECLINED);
                    onOpen();
                }}
            />
            <Button
                variant="secondary"
                label={t('duplicate.keep')}
                onPress={() => question.answer(ACCEPTED)}
            />
            <Button
                variant="text"
                label={count > 1 ? t('duplicate.skipAll', { count }) : t('duplicate.skip')}
                onPress={() => duplicates.forEach((duplicate) => duplicate.answer(DECLINED))}
            />
        </Box>
    );
}

function ShorterVersionActions({ question }: QuestionProps) {
    const { t } = useTranslation('importing');
    return (
        <DialogActions>
            <Button
                variant="secondary"
                label={t('shorterVersion.keep')}
                onPress={() => question.answer(DECLINED)}
                flexGrow={1}
            />
            <Button
                variant="destructive"
                label={t('shorterVersion.replace')}
                onPress={() => question.answer(ACCEPTED)}
                flexGrow={1}
            />
        </DialogActions>
    );
}

function PasswordForm({ question, wasIncorrect }: QuestionProps & { wasIncorrect: boolean }) {
    const { t } = useTranslation(['importing', 'common', 'errors']);
    const [password, setPassword] = useState('');
    const submitPassword = (): void => question.answer({ isAccepted: true, password });
    return (
        <>
            <TextField
                label={t('password.label')}
                value={password}
                onChangeText={setPassword}
                errorMessage={wasIncorrect ? t('errors:passwordIncorrect') : null}
                secureTextEntry
                autoCapitalize="none"
                autoFocus
                returnKeyType="done"
                onSubmitEditing={() => password !== '' && submitPassword()}
            />
            <DialogActions>
                <Button
                    variant="secondary"
                    label={t('common:cancel')}
                    onPress={() => question.answer(DECLINED)}
                    flexGrow={1}
                />
                <Button
                    label={t('password.unlock')}
                    disabled={password === ''}
                    onPress={submitPassword}
                    flexGrow={1}
                />
            </DialogActions>
        </>
    );
}
