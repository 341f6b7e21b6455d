import { Box, type BoxProps } from './Box';

interface ProgressBarProps extends BoxProps {
    /** From 0 to 100. */
    readonly percent: number;
    readonly accessibilityLabel: string;
}

export function ProgressBar({ percent, ...props }: ProgressBarProps) {
    return (
        <Box
            role="progressbar"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.floor(percent)}
            height={4}
            borderRadius="full"
            backgroundColor="track"
            overflow="hidden"
            {...props}
        >
            <Box width={`${percent}%`} height="100%" borderRadius="full" backgroundColor="accent" />
        </Box>
    );
}
