import { type Href, router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { ValueRow } from '@/ui/ValueRow';

type LinkRowProps = Omit<ComponentProps<typeof ValueRow>, 'onPress'> & { href: Href };

/** A setting with its current value, which opens the sheet at `href`. */
export function LinkRow({ href, ...rowProps }: LinkRowProps): ReactNode {
  return <ValueRow {...rowProps} onPress={() => router.navigate(href)} />;
}
