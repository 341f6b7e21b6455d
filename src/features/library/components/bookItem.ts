import type { AccessibilityActionEvent } from 'react-native';
import type { Book } from '@/domain/book';
import { i18n } from '@/i18n/i18n';
import { describeBook } from '../bookState';

export interface BookItemProps {
    readonly book: Book;
    /** Null outside selection mode. */
    readonly isSelected: boolean | null;
    onPress(book: Book): void;
    onOpenMenu(book: Book): void;
}

/** Returns the `Touchable` props that a grid cell and a list row share. */
export function getBookPressProps({ book, isSelected, onPress, onOpenMenu }: BookItemProps) {
    const commonProps = { accessibilityLabel: describeBook(book), onPress: () => onPress(book) };
    if (isSelected !== null)
        return { ...commonProps, role: 'checkbox' as const, 'aria-checked': isSelected };
    return {
        ...commonProps,
        onLongPress: () => onOpenMenu(book),
        accessibilityActions: [{ name: 'longpress', label: i18n.t('library:action.options') }],
        onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
            if (nativeEvent.actionName === 'longpress') onOpenMenu(book);
        },
    };
}
