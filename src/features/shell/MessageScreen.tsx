import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { createStylesHook } from '@/ui/ThemeProvider';

interface MessageScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function MessageScreen({
  title,
  message,
  actionLabel,
  onAction,
}: MessageScreenProps): ReactNode {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState title={title} message={message}>
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
}));
