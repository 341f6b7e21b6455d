import { Box, type BoxProps } from './Box';
import { Text } from './Text';

/** Wrapping labels that cannot be pressed, such as a book's subjects. */
export function LabelList({ labels, ...props }: BoxProps & { readonly labels: readonly string[] }) {
    return (
        <Box flexDirection="row" flexWrap="wrap" gap="s" {...props}>
            {[...new Set(labels)].map((label) => (
                <Box
                    key={label}
                    maxWidth="100%"
                    paddingHorizontal="s"
                    paddingVertical="xs"
                    borderRadius="m"
                    backgroundColor="inset"
                >
                    <Text variant="small">{label}</Text>
                </Box>
            ))}
        </Box>
    );
}
