import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';

interface AddSweetButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'style'
> {
  /** The initial name of the new sweet. */
  name?: string;
}

export function AddSweetButton({ name = '', ...buttonProps }: AddSweetButtonProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Button
      icon={Plus}
      label={t('common.addSweet')}
      onPress={() => router.navigate({ pathname: '/sweet/new', params: { name } })}
      {...buttonProps}
    />
  );
}
