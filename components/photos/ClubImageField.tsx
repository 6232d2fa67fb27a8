import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { ServerImage } from '@/components/ui/ServerImage';
import { useText } from '@/lib/i18n';
import { radius, themedStyles } from '@/lib/theme';
import type { Problem } from '@/types/errors';
import { imagePath } from '@/types/images';

import { ImageSources } from './ImageSources';

interface ClubImageFieldProps {
  label: string;
  /** The id of a stored image. */
  value: string | null;
  onChange: (imageId: string | null) => void;
  problem?: Problem;
}

/** A form's picture. It is uploaded as soon as it is picked, so saving the form only names it. */
export function ClubImageField({ label, value, onChange, problem }: ClubImageFieldProps) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <Field label={label} problem={problem}>
      {value ? (
        <Column gap="sm">
          <ServerImage path={imagePath(value)} accessibilityLabel={label} style={styles.preview} />
          <Button
            variant="dangerLine"
            icon="trash-outline"
            label={t('device.photo.remove')}
            onPress={() => onChange(null)}
          />
        </Column>
      ) : (
        <ImageSources use="picture" onStored={onChange} />
      )}
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: { aspectRatio: 16 / 9, borderRadius: radius.input, backgroundColor: colors.card },
}));
