import { createText } from '@shopify/restyle';
import type { Theme } from '@/theme/theme';

export const Text = createText<Theme>();
