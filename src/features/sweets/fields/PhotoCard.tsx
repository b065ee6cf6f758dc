import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { SweetPhoto } from '@/components/SweetPhoto';
import type { FormDraft } from '@/hooks/useFormDraft';
import { radii, spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { createStylesHook, useTheme } from '@/ui/ThemeProvider';
import { useLayout } from '@/ui/useLayout';

import { PhotoFailureNotice } from './PhotoFailureNotice';
import { usePhotoPicker } from './usePhotoPicker';
import type { SweetFormValues } from '../model/formValues';

const PHOTO_SOURCES = [
  { source: 'camera', icon: Camera, labelKey: 'sweets.photo.take' },
  { source: 'library', icon: Images, labelKey: 'sweets.photo.choose' },
] as const;

export function PhotoCard({ draft }: { draft: FormDraft }): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { colors } = useTheme();
  const styles = useStyles();
  const { control, setValue } = useFormContext<SweetFormValues>();
  const [name, photoUri, isPhotoPending] = useWatch({
    control,
    name: ['name', 'photoUri', 'isPhotoPending'],
  });
  const { failure, pickPhoto } = usePhotoPicker(draft);
  const phoneStyle = photoUri === null ? styles.phonePlaceholder : styles.phonePhoto;

  return (
    <Card style={styles.card}>
      <View style={styles.frame}>
        <SweetPhoto
          variant="cover"
          name={name}
          photoUri={photoUri}
          style={!isTablet && phoneStyle}
        />
        {isPhotoPending && (
          <ActivityIndicator
            aria-label={t('sweets.photo.adding')}
            size="large"
            color={colors.textSecondary}
            style={styles.progress}
          />
        )}
        {!isPhotoPending && photoUri !== null && (
          <IconButton
            icon={Trash}
            label={t('sweets.photo.remove')}
            onPress={() => setValue('photoUri', null)}
            style={styles.removeButton}
          />
        )}
      </View>
      {failure && <PhotoFailureNotice {...failure} />}
      <Row gap="sm" wrap>
        {PHOTO_SOURCES.map(({ source, icon, labelKey }) => (
          <Button
            key={source}
            grow
            variant="secondary"
            size="small"
            icon={icon}
            label={t(labelKey)}
            disabled={isPhotoPending}
            onPress={() => pickPhoto(source)}
            style={styles.sourceButton}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: spacing.md },
  frame: { overflow: 'hidden', borderRadius: radii.input },
  phonePhoto: { aspectRatio: 3 / 2 },
  phonePlaceholder: { aspectRatio: 7 / 2 },
  progress: { position: 'absolute', inset: 0, backgroundColor: colors.surfaceMuted },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  sourceButton: { paddingHorizontal: spacing.sm },
}));
