import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { Box, type BoxProps } from './Box';
import { Icon } from './Icon';

interface SelectionMarkProps extends BoxProps {
    readonly state: boolean | 'mixed';
}

/** Decorative: the row that contains it has the checkbox role. */
export function SelectionMark({ state, ...props }: SelectionMarkProps) {
    return (
        <Box
            aria-hidden
            width={24}
            height={24}
            alignItems="center"
            justifyContent="center"
            borderRadius="full"
            borderWidth={1.5}
            borderColor={state ? 'accent' : 'tertiary'}
            backgroundColor={state ? 'accent' : 'surface'}
            {...props}
        >
            {state && (
                <Icon
                    icon={state === 'mixed' ? Minus : Check}
                    size={15}
                    color="onPrimary"
                    strokeWidth={3}
                />
            )}
        </Box>
    );
}
