import { Icon } from '@/components/ui/Icon';
import { Fill } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import { radius, space, themedStyles } from '@/lib/theme';

import { CourtsFree } from './CourtsFree';

interface Props {
  times: string[];
  value: string[];
  onChange: (ticked: string[]) => void;
}

export function TimeTicks({ times, value, onChange }: Props) {
  const { t } = useText();
  const { dayTime } = useClubTime();
  const styles = useStyles();
  return (
    <>
      <Text variant="small" tone="secondary">
        {t('social.match.tickTimes')}
      </Text>
      {times.map((start) => {
        const isTicked = value.includes(start);
        return (
          <Touchable
            key={start}
            role="checkbox"
            aria-checked={isTicked}
            style={styles.row}
            onPress={() => onChange(isTicked ? value.filter((other) => other !== start) : [...value, start])}
          >
            <Icon
              name={isTicked ? 'checkbox' : 'square-outline'}
              size={24}
              tone={isTicked ? 'accent' : 'muted'}
            />
            <Fill>
              <Text variant="strong">{dayTime(start)}</Text>
              <CourtsFree start={start} />
            </Fill>
          </Touchable>
        );
      })}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
