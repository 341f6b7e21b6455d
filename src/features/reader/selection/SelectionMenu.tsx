import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Headphones from 'lucide-react-native/icons/headphones';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { LabelledIconButton } from '@/components/LabelledIconButton';
import { Text } from '@/components/Text';
import { showErrorToast, showToast } from '@/components/toast';
import type { BookContent } from '@/domain/content';
import type { Locator } from '@/domain/locator';
import { HIGHLIGHT_COLORS, type Highlight, type HighlightColor } from '@/domain/marks';
import { ColorSwatch } from '@/features/annotations/components/ColorSwatch';
import { useDeleteMark } from '@/features/annotations/hooks/useDeleteMark';
import { highlightRange, readRangeQuote } from '@/features/annotations/markEditing';
import { formatQuote } from '@/features/annotations/marks';
import { setNoteDraft } from '@/features/annotations/noteDrafts';
import { useBackButton } from '@/hooks/useBackButton';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { TextSelection } from '../bookView';
import { FloatingMenu, MENU_ROW_HEIGHT } from './FloatingMenu';

/** Selected text, or a highlight that was tapped. */
export interface MenuTarget extends TextSelection {
    readonly highlightId?: string;
}

interface SelectionMenuProps {
    readonly bookId: string;
    readonly content: BookContent;
    readonly target: MenuTarget;
    readonly highlight: Highlight | undefined;
    onSearch(query: string): void;
    onListen(locator: Locator): void;
    onClose(): void;
}

export function SelectionMenu({
    bookId,
    content,
    target,
    highlight,
    onSearch,
    onListen,
    onClose,
}: SelectionMenuProps) {
    const { t } = useTranslation(['reader', 'common']);
    const { core, services } = useRuntime();
    const deleteMark = useDeleteMark();
    const [isShowingMore, setIsShowingMore] = useState(false);
    const { range, rect } = target;
    useBackButton(true, onClose);

    function run(action: () => Promise<unknown>): void {
        onClose();
        action().catch(showErrorToast);
    }

    function applyColor(color?: HighlightColor): Promise<Highlight> {
        services.playHaptic();
        return highlightRange(core, { bookId, content, range, color });
    }

    async function editNote(): Promise<void> {
        const { id, note } = highlight ?? (await applyColor());
        await setNoteDraft(core, bookId, { highlightId: id, text: note ?? '' });
    }

    async function readSelectedText(): Promise<string> {
        return formatQuote((await readRangeQuote(core, content, range)).exact);
    }

    async function copyText(): Promise<void> {
        await services.copyText(await readSelectedText());
        showToast(t('selection.copied'));
    }

    function renderAction(icon: LucideIcon, label: string, action: () => Promise<unknown>) {
        return (
            <LabelledIconButton
                icon={icon}
                iconSize={19}
                label={label}
                onPress={() => run(action)}
            />
        );
    }

    const copyAction = renderAction(Copy, t('selection.copy'), copyText);
    return (
        <>
            {target.highlightId !== undefined && (
                <Pressable
                    role="button"
                    accessibilityLabel={t('common:close')}
                    onPress={onClose}
                    style={StyleSheet.absoluteFill}
                />
            )}
            <FloatingMenu rect={rect}>
                {highlight?.note ? (
                    <Box padding="ms" borderBottomWidth={1} borderColor="track">
                        <Text variant="caption" color="text" numberOfLines={4}>
                            {highlight.note}
                        </Text>
                    </Box>
                ) : null}
                {isShowingMore ? (
                    <Box
                        flexDirection="row"
                        alignItems="center"
                        height={MENU_ROW_HEIGHT}
                        paddingRight="s"
                    >
                        <IconButton
                            icon={ChevronLeft}
                            accessibilityLabel={t('common:back')}
                            onPress={() => setIsShowingMore(false)}
                        />
                        {highlight && copyAction}
                        {renderAction(Share, t('selection.share'), async () =>
                            services.shareText(await readSelectedText()),
                        )}
                        {renderAction(Search, t('selection.search'), async () =>
                            onSearch((await readSelectedText()).replaceAll('\n', ' ')),
                        )}
                        <LabelledIconButton
                            icon={Headphones}
                            iconSize={19}
                            label={t('selection.listen')}
                            flex={2}
                            onPress={() => run(async () => onListen(range.start))}
                        />
                    </Box>
                ) : (
                    <Box flexDirection="row" alignItems="center" height={MENU_ROW_HEIGHT}>
                        {HIGHLIGHT_COLORS.map((color) => (
                            <ColorSwatch
                                key={color}
                                color={color}
                                accessibilityLabel={t(`selection.highlight.${color}`)}
                                isSelected={highlight?.color === color}
                                onPress={() => run(() => applyColor(color))}
                            />
                        ))}
                        <Box width={1} height={28} backgroundColor="track" />
                        {renderAction(NotebookPen, t('selection.note'), editNote)}
                        {highlight
                            ? renderAction(Trash, t('common:delete'), async () =>
                                  deleteMark(highlight),
                              )
                            : copyAction}
                        <LabelledIconButton
                            icon={Ellipsis}
                            iconSize={19}
                            label={t('selection.more')}
                            onPress={() => setIsShowingMore(true)}
                        />
                    </Box>
                )}
            </FloatingMenu>
        </>
    );
}
