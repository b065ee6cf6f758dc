import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { borderWidths, radii, spacing } from '@/theme';

import { BaseInput } from './BaseInput';
import { Row } from './Flex';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createStylesHook } from './ThemeProvider';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row gap="sm" style={styles.box}>
      <Icon icon={Search} color="textSecondary" />
      <BaseInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, targetSize }) => ({
  box: {
    minHeight: targetSize + 2 * borderWidths.outline,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: borderWidths.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
