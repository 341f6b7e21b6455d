import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { useRuntime } from '@/runtime/RuntimeContext';
import { formatGroupName } from '../formatGroupName';
import { moveCollection } from '../groups';
import type { GroupSummary } from '../hooks/useGroupSummaries';
import { CoverStack } from './CoverStack';

interface Position {
    readonly index: number;
    readonly count: number;
}

interface GroupRowProps {
    readonly group: GroupSummary;
    /** Shows the buttons that move a collection, in place of the menu button. */
    readonly reorderPosition: Position | null;
    onOpenMenu(group: GroupSummary): void;
}

export function GroupRow({ group, reorderPosition, onOpenMenu }: GroupRowProps) {
    const { t } = useTranslation(['collections', 'common']);
    const navigation = useNavigation();
    const name = formatGroupName(group);
    const bookCountText = t('common:bookCount', { count: group.bookCount });
    return (
        <Card flexDirection="row" alignItems="center" marginBottom="s">
            <Touchable
                accessibilityLabel={`${name}, ${bookCountText}`}
                onPress={() =>
                    navigation.navigate('FilteredLibrary', { kind: group.kind, id: group.id })
                }
                onLongPress={() => onOpenMenu(group)}
                flex={1}
                flexDirection="row"
                alignItems="center"
                gap="ms"
                padding="ms"
            >
                {group.kind === 'collection' ? (
                    <CoverStack books={group.recentBooks} />
                ) : (
                    <IconTile icon={Hash} />
                )}
                <Box flex={1}>
                    <Text variant="bodyStrong" numberOfLines={2}>
                        {group.name}
                    </Text>
                    <Text variant="caption">{bookCountText}</Text>
                </Box>
            </Touchable>
            {reorderPosition ? (
                <MoveButtons group={group} {...reorderPosition} />
            ) : (
                <IconButton
                    icon={EllipsisVertical}
                    iconSize={20}
                    color="secondary"
                    accessibilityLabel={t('options', { name })}
                    onPress={() => onOpenMenu(group)}
                />
            )}
        </Card>
    );
}

function MoveButtons({
    group: { id, name },
    index,
    count,
}: Position & { readonly group: GroupSummary }) {
    const { t } = useTranslation('collections');
    const { core } = useRuntime();

    function moveBy(offset: -1 | 1): void {
        const announcement = t('moved', { name, position: index + offset + 1, total: count });
        moveCollection(core, id, offset).then(
            () => AccessibilityInfo.announceForAccessibility(announcement),
            showErrorToast,
        );
    }

    return (
        <Box flexDirection="row" paddingRight="xs">
            <IconButton
                icon={ArrowUp}
                accessibilityLabel={t('moveUp', { name })}
                disabled={index === 0}
                onPress={() => moveBy(-1)}
            />
            <IconButton
                icon={ArrowDown}
                accessibilityLabel={t('moveDown', { name })}
                disabled={index === count - 1}
                onPress={() => moveBy(1)}
            />
        </Box>
    );
}
