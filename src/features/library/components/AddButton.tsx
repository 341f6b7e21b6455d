import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '@/components/IconButton';
import { useContentPadding } from '@/hooks/useContentPadding';
import { FLOATING_SHADOW, useAppTheme } from '@/theme/theme';
import { MAX_LIBRARY_WIDTH } from './BookList';

export function AddButton(props: { readonly accessibilityLabel: string; onPress(): void }) {
    const { spacing } = useAppTheme();
    const { paddingHorizontal, paddingBottom } = useContentPadding(MAX_LIBRARY_WIDTH);
    return (
        <IconButton
            icon={Plus}
            iconSize={28}
            color="onPrimary"
            backgroundColor="primary"
            width={56}
            height={56}
            position="absolute"
            right={paddingHorizontal + spacing.xs}
            bottom={paddingBottom - spacing.s}
            style={{ boxShadow: FLOATING_SHADOW }}
            {...props}
        />
    );
}
