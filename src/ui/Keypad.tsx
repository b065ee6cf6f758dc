import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { borderWidths, radii } from '@/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { createStylesHook } from './ThemeProvider';

export const BACKSPACE_KEY = 'Backspace';

const MIN_KEY_SIZE = 64;

interface KeypadProps {
  decimalSeparator: string;
  disabled: boolean;
  /** Receives a digit, `decimalSeparator` or `BACKSPACE_KEY`. */
  onKeyPress: (key: string) => void;
}

export const Keypad = memo(function Keypad({
  decimalSeparator,
  disabled,
  onKeyPress,
}: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  const keyRows = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [decimalSeparator, '0', BACKSPACE_KEY],
  ];
  const keyLabels: Record<string, string> = {
    [decimalSeparator]: t('common.keypad.decimalPoint'),
    [BACKSPACE_KEY]: t('common.keypad.backspace'),
  };

  return (
    <Column role="group" aria-label={t('common.keypad.title')} gap="sm" style={styles.grow}>
      {keyRows.map((keys) => (
        <Row key={keys.join()} gap="sm" align="stretch" style={styles.grow}>
          {keys.map((key) => (
            <AppPressable
              key={key}
              hasShadow
              label={keyLabels[key] ?? key}
              disabled={disabled}
              onPress={() => onKeyPress(key)}
              style={styles.key}
            >
              {key === BACKSPACE_KEY ? (
                <Icon icon={Delete} size={28} />
              ) : (
                <AppText isFixedSize variant="figureLarge">
                  {key}
                </AppText>
              )}
            </AppPressable>
          ))}
        </Row>
      ))}
    </Column>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  grow: { flexGrow: 1 },
  key: {
    flex: 1,
    minWidth: MIN_KEY_SIZE,
    minHeight: MIN_KEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: borderWidths.outline,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
