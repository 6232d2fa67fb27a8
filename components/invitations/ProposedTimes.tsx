import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DayField } from '@/components/ui/DayField';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/TimeField';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { clockOf, instantAt, sameTimeAfterDays, shiftDay } from '@/lib/rules/clubTime';
import { space } from '@/lib/theme';
import { OFFERED_TIMES_MAX } from '@/types/invitations';

import { FreeCourtsHint } from './FreeCourtsHint';

interface Props {
  value: string[];
  onChange: (starts: string[]) => void;
}

/** One time to propose, or a few for the invitees to tick. */
export function ProposedTimes({ value, onChange }: Props) {
  const { t } = useText();
  const { today, dayOf, dayTime } = useClubTime();
  const { timeZone, bookAheadDays } = useClub();
  const last = value.at(-1);

  return (
    <Column style={styles.times}>
      {value.map((start, place) => {
        const setStart = (next: string) => onChange(value.map((other, at) => (at === place ? next : other)));
        return (
          <Column key={place} gap="sm">
            <Row style={styles.fields}>
              <Fill>
                <DayField
                  label={t('social.invite.day')}
                  value={dayOf(start)}
                  min={today}
                  max={shiftDay(today, bookAheadDays)}
                  onChange={(day) => setStart(instantAt(day, clockOf(start, timeZone), timeZone))}
                />
              </Fill>
              <Fill>
                <TimeField
                  label={t('social.invite.time')}
                  value={clockOf(start, timeZone)}
                  onChange={(clock) => setStart(instantAt(dayOf(start), clock, timeZone))}
                />
              </Fill>
              {value.length > 1 && (
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('social.invite.removeTime', { when: dayTime(start) })}
                  onPress={() => onChange(value.filter((_, at) => at !== place))}
                />
              )}
            </Row>
            <FreeCourtsHint proposedAt={start} onPick={setStart} />
          </Column>
        );
      })}
      {last && value.length < OFFERED_TIMES_MAX && (
        <Button
          compact
          variant="outline"
          icon="add"
          label={t('social.invite.addTime')}
          onPress={() => onChange([...value, sameTimeAfterDays(last, 1, timeZone)])}
        />
      )}
      {value.length > 1 && (
        <Text variant="caption" tone="muted">
          {t('social.invite.timesHint')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ times: { marginTop: space.sm }, fields: { alignItems: 'flex-end' } });
