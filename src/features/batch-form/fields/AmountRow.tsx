import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/theme';
import { AppPressable } from '@/ui/AppPressable';
import { AppText } from '@/ui/AppText';
import { FieldError } from '@/ui/FieldError';
import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { createStylesHook } from '@/ui/ThemeProvider';

import { AmountField } from './AmountField';
import { useAmountError } from './useAmountError';

interface AmountRowProps {
  /** The name of the row's reason or ingredient; empty if that record no longer exists. */
  title: string;
  /** Shown as an error instead of an empty `title`. */
  placeholder: string;
  amount: Omit<ComponentProps<typeof AmountField>, 'isInvalid'>;
  /** Marks the amount as invalid for an error that is shown elsewhere. */
  isInvalid?: boolean;
  /** A button between the title and the amount. */
  accessory?: ReactNode;
  onChangeRecord: () => void;
  onRemove: () => void;
}

/** The layout that waste rows and ingredient rows share. The amount wraps under a long title. */
export function AmountRow({
  title,
  placeholder,
  amount,
  isInvalid = false,
  accessory,
  onChangeRecord,
  onRemove,
}: AmountRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const error = useAmountError(amount.name, amount.unit);

  return (
    <Column gap="xs">
      <Row justify="flex-end" wrap>
        <AppPressable
          label={title ? t('batchForm.changeRow', { name: title }) : placeholder}
          onPress={onChangeRecord}
          style={styles.title}
        >
          <AppText variant="labelMedium" color={title ? 'text' : 'error'}>
            {title || placeholder}
          </AppText>
        </AppPressable>
        <Row style={styles.controls}>
          {accessory}
          <AmountField {...amount} isInvalid={isInvalid || error !== undefined} />
          <IconButton
            variant="plain"
            icon={X}
            label={t('batchForm.removeRow', { name: title })}
            onPress={onRemove}
          />
        </Row>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStylesHook(({ targetSize }) => ({
  // The remove button's target extends into the card's padding.
  controls: { flexShrink: 1, marginRight: -spacing.md },
  title: { flexGrow: 1, flexShrink: 1, minHeight: targetSize, justifyContent: 'center' },
}));
