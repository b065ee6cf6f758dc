import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../AppText';
import { Column, Row } from '../Flex';
import { IconButton } from '../IconButton';
import { useLayout } from '../useLayout';

/** A longer title is set in smaller type. */
const MAX_LARGE_TITLE_LENGTH = 24;

export interface SheetHeaderProps {
  title: string;
  /** A small line above the title. */
  status?: string;
  /** Shown before the title, such as a photo. */
  leading?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, status, leading, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const isTitleSmall = isShort || title.length > MAX_LARGE_TITLE_LENGTH;

  return (
    <Row gap="md" style={[styles.header, isShort && styles.shortHeader]}>
      {leading}
      <Column flex={1}>
        {status !== undefined && (
          <AppText variant="overline" color="textSecondary">
            {status}
          </AppText>
        )}
        <AppText role="heading" variant={isTitleSmall ? 'titleSmall' : 'titleMedium'}>
          {title}
        </AppText>
      </Column>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, paddingBottom: spacing.md },
  shortHeader: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
