import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FadeIn, FadeInUp, FadeOut } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';

import { borderWidths, durationsMs, radii, spacing } from '@/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Row } from './Flex';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { createStylesHook, useTheme } from './ThemeProvider';
import { useAnnouncement } from './useAnnouncement';

const TOAST_TONES = {
  success: { icon: CircleCheck, iconColor: 'netYield', textColor: 'onInk', durationMs: 2500 },
  error: { icon: CircleAlert, iconColor: 'error', textColor: 'error', durationMs: 6000 },
} as const;

const ACTION_DURATION_MS = 8000;

interface ToastOptions {
  tone?: keyof typeof TOAST_TONES;
  action?: { label: string; onPress: () => void };
}

function ToastContent({
  message,
  tone = 'success',
  action,
}: ToastOptions & { message: string }): ReactNode {
  const styles = useStyles();
  const { icon, iconColor, textColor } = TOAST_TONES[tone];
  useAnnouncement(message);

  function handleActionPress(): void {
    toast.dismiss();
    action?.onPress();
  }

  return (
    <Row gap="md" style={[styles.toast, styles[tone]]}>
      <Icon icon={icon} color={iconColor} />
      <AppText role="alert" variant="labelMedium" color={textColor} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <AppPressable label={action.label} onPress={handleActionPress} style={styles.action}>
          <AppText variant="labelLarge" color="primary">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </Row>
  );
}

/** Shows and announces `message`, replacing any visible toast. */
export function showToast(message: string, { tone = 'success', action }: ToastOptions = {}): void {
  playHaptic(tone);
  toast.dismiss();
  toast.custom(<ToastContent message={message} tone={tone} action={action} />, {
    duration: action ? ACTION_DURATION_MS : TOAST_TONES[tone].durationMs,
  });
}

/** Shows toasts above iOS modals. The library's own overlay would hide the app from VoiceOver. */
function IosToastOverlay({ children }: { children: ReactNode }): ReactNode {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function ToastHost(): ReactNode {
  const enter = (useTheme().isMotionReduced ? FadeIn : FadeInUp).duration(durationsMs.normal);
  const exit = FadeOut.duration(durationsMs.fast);

  return (
    <Toaster
      position="top-center"
      visibleToasts={1}
      animation={{ enter, exit }}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? IosToastOverlay : undefined}
    />
  );
}

const useStyles = createStylesHook(({ colors, targetSize }) => ({
  toast: {
    alignSelf: 'center',
    width: '94%',
    maxWidth: 440,
    minHeight: targetSize + spacing.xl,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: borderWidths.outline,
  },
  success: { backgroundColor: colors.ink, borderColor: colors.textSecondary },
  error: { backgroundColor: colors.errorContainer, borderColor: colors.error },
  message: { flexGrow: 1, paddingVertical: spacing.sm },
  action: { minHeight: targetSize, justifyContent: 'center', paddingHorizontal: spacing.sm },
}));
