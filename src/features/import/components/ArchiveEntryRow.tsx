import Ban from 'lucide-react-native/icons/ban';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { CARD_PROPS } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SelectionMark } from '@/components/SelectionMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ArchiveEntry } from '@/features/conversion/converter';
import { formatFileSize } from '@/i18n/format';

const ROW_PROPS = {
    ...CARD_PROPS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 'ms',
    minHeight: 64,
    paddingHorizontal: 'm',
    paddingVertical: 's',
    marginBottom: 's',
} as const;

interface ArchiveEntryRowProps {
    readonly entry: ArchiveEntry;
    readonly isSelected: boolean;
    onToggle(entryPath: string): void;
}

export const ArchiveEntryRow = memo(function ArchiveEntryRow({
    entry: { path, size, supported },
    isSelected,
    onToggle,
}: ArchiveEntryRowProps) {
    const { t } = useTranslation('errors');
    const nameStart = path.lastIndexOf('/') + 1;
    const details = [
        !supported && t('formatUnsupported'),
        path.slice(0, Math.max(0, nameStart - 1)),
    ]
        .filter(Boolean)
        .join(' · ');
    const content = (
        <>
            <Box flex={1}>
                <Text color={supported ? 'text' : 'secondary'} numberOfLines={2}>
                    {path.slice(nameStart)}
                </Text>
                {details !== '' && (
                    <Text variant="small" numberOfLines={1}>
                        {details}
                    </Text>
                )}
            </Box>
            <Text variant="caption">{formatFileSize(size)}</Text>
        </>
    );
    return supported ? (
        <Touchable
            {...ROW_PROPS}
            role="checkbox"
            aria-checked={isSelected}
            accessibilityLabel={path}
            accessibilityHint={formatFileSize(size)}
            onPress={() => onToggle(path)}
        >
            <SelectionMark state={isSelected} />
            {content}
        </Touchable>
    ) : (
        <Box {...ROW_PROPS} backgroundColor="transparent" accessible>
            <Icon icon={Ban} size={24} color="tertiary" strokeWidth={1.5} />
            {content}
        </Box>
    );
});
