import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useAnnouncement } from '@/ui/useAnnouncement';

import type { PhotoFailure } from './usePhotoPicker';

const SOURCE_ICONS = { camera: CameraOff, library: ImageOff };

export function PhotoFailureNotice({ source, cause }: PhotoFailure): ReactNode {
  const { t } = useTranslation();
  const { photos } = useServices();
  const key = cause === 'unreadable' ? cause : (`${cause}.${source}` as const);
  const title = t(`sweets.photo.${key}.title`);
  useAnnouncement(title);

  return (
    <Notice
      tone="primary"
      icon={SOURCE_ICONS[source]}
      title={title}
      message={t(`sweets.photo.${key}.message`)}
    >
      {cause === 'denied' && (
        <Button
          grow
          variant="secondary"
          size="small"
          label={t('sweets.photo.openSettings')}
          onPress={() => photos.openPermissionSettings()}
        />
      )}
    </Notice>
  );
}
