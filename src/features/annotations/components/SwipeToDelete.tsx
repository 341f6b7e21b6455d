import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const ACTION_WIDTH = 104;

interface SwipeToDeleteProps {
    onDelete(): void;
    onSwipeStart(): void;
    /** The child has sprung back from a swipe that was too short. */
    onSwipeCancel(): void;
    readonly children: ReactNode;
}

/** Calls `onDelete` when its child is swiped to the left. Key it by the item in a recycled list. */
export function SwipeToDelete({
    onDelete,
    onSwipeStart,
    onSwipeCancel,
    children,
}: SwipeToDeleteProps) {
    const { t } = useTranslation();
    return (
        <ReanimatedSwipeable
            rightThreshold={ACTION_WIDTH * 0.75}
            onSwipeableOpenStartDrag={onSwipeStart}
            onSwipeableOpen={onDelete}
            onSwipeableClose={onSwipeCancel}
            renderRightActions={() => (
                <Box aria-hidden width={ACTION_WIDTH} paddingLeft="s">
                    <Box
                        flex={1}
                        alignItems="center"
                        justifyContent="center"
                        gap="xs"
                        borderRadius="l"
                        backgroundColor="error"
                    >
                        <Icon icon={Trash} size={20} color="onPrimary" />
                        <Text variant="small" color="onPrimary" fontWeight="600">
                            {t('delete')}
                        </Text>
                    </Box>
                </Box>
            )}
        >
            {children}
        </ReanimatedSwipeable>
    );
}
