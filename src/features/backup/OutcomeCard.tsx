import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';

import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { playHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { useTheme } from '@/ui/ThemeProvider';
import { useAnnouncement } from '@/ui/useAnnouncement';

const TONES = {
  success: { icon: CircleCheck, fill: 'netYieldContainer', content: 'onNetYieldContainer' },
  error: { icon: CircleAlert, fill: 'errorContainer', content: 'error' },
} as const;

interface OutcomeCardProps {
  tone: keyof typeof TONES;
  title: string;
  message: string;
}

/** Shows and announces how an export or an import ended. */
export function OutcomeCard({ tone, title, message }: OutcomeCardProps): ReactNode {
  const { colors } = useTheme();
  const { icon, fill, content } = TONES[tone];

  useAnnouncement(`${title}. ${message}`);
  useEffect(() => playHaptic(tone), [tone]);

  return (
    <Card style={{ backgroundColor: colors[fill] }}>
      <Row gap="md" align="flex-start">
        <Icon icon={icon} color={content} size={26} />
        <Column flex={1} gap="xs">
          <AppText role="heading" variant="titleSmall" color={content}>
            {title}
          </AppText>
          <AppText>{message}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
