import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** Shows and announces `message`. Renders nothing without one. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" gap="sm">
      <Icon icon={CircleAlert} color="error" size={18} />
      <AppText variant="labelSmall" color="error">
        {message}
      </AppText>
    </Row>
  );
}
