import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { PromptDialog } from '@/components/PromptDialog';
import { showErrorToast } from '@/components/toast';
import { getErrorCode } from '@/domain/errors';
import { getBookFilePath } from '@/domain/storagePaths';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useAppTheme } from '@/theme/theme';
import type { BookViewProps } from '../bookView';
import { PageArea } from '../imagePager/PageArea';
import { usePagePosition } from '../imagePager/usePagePosition';
import { usePdfPassword } from './usePdfPassword';

/** A PDF can also link to files, scripts and other apps. Those links do nothing. */
const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

/** Shows the pages of a PDF. */
export function PdfView(props: BookViewProps) {
    const { content, appearance, insets, onCenterTap, onError } = props;
    const { t } = useTranslation(['pages', 'common']);
    const { colors } = useAppTheme();
    const { core, services } = useRuntime();
    const { pageIndex, turnToPage } = usePagePosition(props);
    const access = usePdfPassword(content.contentId);
    const [link, setLink] = useState({ url: '', isOpen: false });

    return (
        <>
            <PageArea insets={insets}>
                {(size) =>
                    access.isLocked ? (
                        <EmptyState
                            icon={Lock}
                            title={t('lockedTitle')}
                            message={t('lockedMessage')}
                        >
                            <Button label={t('enterPassword')} onPress={access.openPrompt} />
                            <Button
                                variant="text"
                                label={t('showMenu')}
                                onPress={() => onCenterTap()}
                            />
                        </EmptyState>
                    ) : (
                        <services.PdfPageView
                            key={[size.width, size.height, appearance.layout].join()}
                            uri={core.files.getUri(getBookFilePath(content.contentId, 'pdf'))}
                            password={access.password}
                            layout={appearance.layout}
                            size={size}
                            backgroundColor={colors.background}
                            pageIndex={pageIndex}
                            onLoad={access.acceptPassword}
                            onPageChange={turnToPage}
                            onCenterTap={onCenterTap}
                            onLinkPress={(url) =>
                                setLink({ url, isOpen: OPENABLE_URL_PATTERN.test(url) })
                            }
                            onError={(error) => {
                                if (getErrorCode(error) === 'passwordRequired')
                                    access.rejectPassword();
                                else onError(error);
                            }}
                        />
                    )
                }
            </PageArea>
            <PromptDialog
                isOpen={access.isPromptOpen}
                isPassword
                title={t('lockedTitle')}
                message={t('passwordMessage')}
                label={t('password')}
                submitLabel={t('common:open')}
                onSubmit={access.tryPassword}
                onClose={access.closePrompt}
            />
            <ConfirmDialog
                isOpen={link.isOpen}
                title={t('openLinkTitle')}
                message={link.url}
                confirmLabel={t('common:open')}
                onConfirm={() =>
                    void services.links.openExternalUrl(link.url).catch(showErrorToast)
                }
                onClose={() => setLink({ ...link, isOpen: false })}
            />
        </>
    );
}
