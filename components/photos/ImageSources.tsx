import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { toastProblem } from '@/components/ui/Toast';
import { problemOf } from '@/lib/client/ApiError';
import { openSettings } from '@/lib/device/openSettings';
import { type ImageSource, isDenied } from '@/lib/device/pickImage';
import { useOnline } from '@/lib/hooks/useOnline';
import { type ImageUse, useImageUpload } from '@/lib/hooks/usePictures';
import { useText } from '@/lib/i18n';

const SOURCES = [
  { source: 'library', icon: 'images-outline', label: 'device.photo.choose' },
  { source: 'camera', icon: 'camera-outline', label: 'device.photo.take' },
] as const;

interface ImageSourcesProps {
  use: ImageUse;
  onStored: (imageId: string) => void;
}

/** "Choose" and "Take", with what went wrong when one of them ends without an image. */
export function ImageSources({ use, onStored }: ImageSourcesProps) {
  const { t } = useText();
  const isOnline = useOnline();
  const upload = useImageUpload(use);
  const [denied, setDenied] = useState<ImageSource | null>(null);

  // An earlier refusal is explained before any tap, and no longer once it has been lifted in Settings.
  useEffect(() => {
    const look = async () => {
      const [library, camera] = await Promise.all([isDenied('library'), isDenied('camera')]);
      setDenied((shown) => (camera && shown === 'camera' ? shown : library ? 'library' : null));
    };
    void look();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void look());
    return () => subscription.remove();
  }, []);

  // A toast, since the member may have closed the sheet by the time that a slow upload ends.
  const pick = (source: ImageSource) =>
    upload.mutateAsync(source).then(
      (outcome) => {
        setDenied(outcome === 'denied' ? source : null);
        if (typeof outcome !== 'string') onStored(outcome.id);
      },
      (error: unknown) => toastProblem(problemOf(error)),
    );

  return (
    <Column gap="sm">
      {denied && (
        <Notice
          icon="lock-closed-outline"
          message={t(`device.denied.${denied}`)}
          action={{ label: t('device.openSettings'), onPress: () => void openSettings() }}
        />
      )}
      {!isOnline && (
        <Notice tone="muted" icon="cloud-offline-outline" message={t('common.needsConnection')} />
      )}
      {SOURCES.map(({ source, icon, label }) => (
        <Button
          key={source}
          variant="outline"
          icon={icon}
          label={t(label)}
          loading={upload.isPending && upload.variables === source}
          disabled={!isOnline || upload.isPending}
          onPress={() => pick(source)}
        />
      ))}
    </Column>
  );
}
