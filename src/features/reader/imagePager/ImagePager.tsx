import type { BookViewProps } from '../bookView';

export function ImagePager(_props: BookViewProps) {
    return null;
}
