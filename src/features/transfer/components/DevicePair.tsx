import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Box } from '@/components/Box';
import { IconTile } from '@/components/Icon';

const DOT_OPACITIES = [0.25, 0.45, 0.65, 0.85, 1];

export function DevicePair() {
    return (
        <Box aria-hidden flexDirection="row" alignItems="center" justifyContent="center" gap="s">
            <IconTile icon={Laptop} size={56} />
            {DOT_OPACITIES.map((opacity) => (
                <Box
                    key={opacity}
                    width={6}
                    height={6}
                    borderRadius="full"
                    backgroundColor="accent"
                    opacity={opacity}
                />
            ))}
            <IconTile icon={Smartphone} size={56} />
        </Box>
    );
}
