import type { LocalPageView } from '@/platform/localPage';
import type { Converter } from './converter';

export function ConverterHost(_props: { converter: Converter; LocalPageView: LocalPageView }) {
    return null;
}
