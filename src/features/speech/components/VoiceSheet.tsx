import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native-gesture-handler';
import { Box } from '@/components/Box';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { SheetRow } from '@/components/SheetRow';
import { Text } from '@/components/Text';
import { i18n } from '@/i18n/i18n';
import type { Voice } from '@/platform/speech';
import { useAppTheme } from '@/theme/theme';
import { filterVoicesByLanguage, getPrimaryLanguage } from '../voices';

/** Formats "en" as "English" and "en-GB" as "English (GB)". Hermes has no `Intl.DisplayNames`. */
function formatLanguage(languageTag: string): string {
    const names: Record<string, string> = i18n.t('speech:languages', { returnObjects: true });
    const name = names[getPrimaryLanguage(languageTag)];
    const region = languageTag.split('-')[1];
    if (!name) return languageTag;
    return region ? i18n.t('speech:voice.regionalLanguage', { name, region }) : name;
}

/** Returns the primary languages of `voices` by name, with `firstLanguage` first. */
function listLanguages(voices: readonly Voice[], firstLanguage: string): string[] {
    const languages = [...new Set(voices.map((voice) => getPrimaryLanguage(voice.language)))];
    languages.sort((first, second) => formatLanguage(first).localeCompare(formatLanguage(second)));
    return [...new Set([firstLanguage, ...languages])];
}

interface VoiceListProps {
    readonly voices: readonly Voice[];
    readonly selectedVoice: Voice;
    onSelect(voice: Voice): void;
}

function VoiceList({ voices, selectedVoice, onSelect }: VoiceListProps) {
    const { t } = useTranslation('speech');
    const { spacing } = useAppTheme();
    const [language, setLanguage] = useState(getPrimaryLanguage(selectedVoice.language));
    const [languages] = useState(() => listLanguages(voices, language));

    function describeVoice(voice: Voice): string {
        const languageName = formatLanguage(voice.language);
        return voice.isEnhanced ? t('voice.enhanced', { language: languageName }) : languageName;
    }

    return (
        <>
            {languages.length > 1 && (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    style={{ marginHorizontal: -spacing.m }}
                    contentContainerStyle={{ gap: spacing.s, paddingHorizontal: spacing.m }}
                >
                    {languages.map((option) => (
                        <Chip
                            key={option}
                            label={formatLanguage(option)}
                            isSelected={option === language}
                            onPress={() => setLanguage(option)}
                        />
                    ))}
                </ScrollView>
            )}
            <Box role="radiogroup" marginVertical="xs">
                {filterVoicesByLanguage(voices, language).map((voice, index) => (
                    <SheetRow
                        key={voice.id}
                        label={voice.name ?? t('voice.numbered', { number: index + 1 })}
                        description={describeVoice(voice)}
                        isSelected={voice.id === selectedVoice.id}
                        onPress={() => onSelect(voice)}
                    />
                ))}
            </Box>
            <Text variant="small" marginVertical="xs">
                {t('voice.hint')}
            </Text>
        </>
    );
}

interface VoiceSheetProps extends VoiceListProps {
    readonly isOpen: boolean;
    onClose(): void;
}

export function VoiceSheet({ isOpen, onClose, ...listProps }: VoiceSheetProps) {
    const { t } = useTranslation('speech');
    return (
        <Sheet isOpen={isOpen} title={t('voice.title')} onClose={onClose}>
            <VoiceList {...listProps} />
        </Sheet>
    );
}
