import { getErrorCode } from '@/domain/errors';
import { READER_COLORS } from '@/domain/readerColors';
import { getBookFilePath } from '@/domain/storagePaths';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { BookViewProps, TextViewProps } from '../bookView';
import { PageArea } from '../imagePager/PageArea';
import { usePagePosition } from '../imagePager/usePagePosition';
import { LockedPdfState, PdfPasswordPrompt } from './PdfPasswordPrompt';
import { usePdfPassword } from './usePdfPassword';

/** Shows the pages of a PDF. */
export function PdfView(props: BookViewProps & Pick<TextViewProps, 'onLinkPress'>) {
    const { content, appearance, insets, onCenterTap, onLinkPress, onError } = props;
    const { core, services } = useRuntime();
    const { pageIndex, turnToPage } = usePagePosition(props);
    const access = usePdfPassword(content.contentId);

    return (
        <>
            <PageArea insets={insets}>
                {(size) =>
                    access.isLocked ? (
                        <LockedPdfState onEnterPassword={access.openPrompt} />
                    ) : (
                        <services.PdfPageView
                            key={[size.width, size.height, appearance.layout].join()}
                            uri={core.files.getUri(getBookFilePath(content.contentId, 'pdf'))}
                            password={access.password}
                            layout={appearance.layout}
                            size={size}
                            backgroundColor={READER_COLORS[appearance.theme].page}
                            pageIndex={pageIndex}
                            onLoad={access.acceptPassword}
                            onPageChange={turnToPage}
                            onCenterTap={onCenterTap}
                            onLinkPress={(url) => onLinkPress({ kind: 'external', url })}
                            onError={(error) => {
                                if (getErrorCode(error) === 'passwordRequired')
                                    access.rejectPassword();
                                else onError(error);
                            }}
                        />
                    )
                }
            </PageArea>
            <PdfPasswordPrompt
                isOpen={access.isPromptOpen}
                onSubmit={access.tryPassword}
                onClose={access.closePrompt}
            />
        </>
    );
}
