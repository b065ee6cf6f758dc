import type { ColorName } from '@/theme';

export const BUTTON_COLORS = {
  primary: { fill: 'primary', border: 'outline', content: 'onPrimary' },
  secondary: { fill: 'surface', border: 'outline', content: 'text' },
  /** For the main action on a primary card. */
  ink: { fill: 'ink', border: 'ink', content: 'onInk' },
  destructive: { fill: 'errorContainer', border: 'error', content: 'error' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;
