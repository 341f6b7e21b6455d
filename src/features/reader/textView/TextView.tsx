import type { TextViewProps } from '../bookView';

export function TextView(_props: TextViewProps) {
    return null;
}
