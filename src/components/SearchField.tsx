import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { COMPACT_FONT_SCALE } from '@/theme/theme';
import { Box } from './Box';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BareInput, type InputProps } from './TextField';

interface SearchFieldProps extends InputProps {
    /** Also the field's accessibility label. */
    readonly placeholder: string;
    readonly value: string;
    onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
    const { t } = useTranslation();
    return (
        <Box
            flexDirection="row"
            alignItems="center"
            gap="ms"
            paddingLeft="m"
            borderRadius="l"
            backgroundColor="inset"
        >
            <Icon icon={Search} size={20} />
            <BareInput
                role="searchbox"
                accessibilityLabel={props.placeholder}
                returnKeyType="search"
                autoCapitalize="none"
                autoCorrect={false}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={{ flex: 1 }}
                {...props}
            />
            {props.value !== '' && (
                <IconButton
                    icon={CircleX}
                    iconSize={19}
                    accessibilityLabel={t('clear')}
                    onPress={() => props.onChangeText('')}
                />
            )}
        </Box>
    );
}
