import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { haptics } from '@/lib/device/haptics';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { type DraftStart, useMatchDraft } from '@/lib/hooks/useMatchDraft';
import { useRecordMatch } from '@/lib/hooks/useMatches';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { type MatchDraft, playedAtOf, readScore, seatedPlayers } from '@/lib/rules/matchDraft';
import { lineupOf, playedAtProblem } from '@/lib/rules/matchResult';
import type { Side } from '@/types/matches';
import { occasionKeyOf } from '@/types/occasions';

import { DuplicateSheet } from './DuplicateSheet';
import { LineupFields } from './LineupFields';
import { Outcome } from './Outcome';
import { PlayedFields } from './PlayedFields';
import { SetFields } from './SetFields';
import { SetWinner } from './SetWinner';

const FORMATS = ['doubles', 'singles'] as const;

export function RecordMatchForm({ start }: { start: DraftStart }) {
  const { t } = useText();
  const { user } = useMe();
  const { timeZone, role } = useClub();
  const { dayTime } = useClubTime();
  const now = useNow();
  const isOnline = useOnline();
  const { draft, source, isResumed, older, edit, discard, startOver } = useMatchDraft(start);
  const record = useRecordMatch();
  const [hasTried, setTried] = useState(false);

  const { forOthers = false } = draft;
  const sideName = (side: Side) => t(`matches.record.${forOthers ? 'othersSides' : 'sides'}.${side}`);
  const sideNames = { A: sideName('A'), B: sideName('B') };
  const players = seatedPlayers(draft, user);
  const score = readScore(draft.sets);
  const playedAt = playedAtOf(draft, timeZone);
  const timeProblem = playedAtProblem(playedAt, now);
  const refusal = record.error?.problem;
  const duplicateId = refusal?.code === 'possible_duplicate' ? String(refusal.params?.matchId) : null;

  function change(changes: Partial<MatchDraft>) {
    edit(changes);
    if (refusal) record.reset();
  }

  function reset() {
    startOver();
    setTried(false);
    record.reset();
  }

  function leaveFor(matchId: string) {
    discard();
    record.reset();
    router.replace(`/match/${matchId}`);
  }

  function save(allowDuplicate: boolean) {
    setTried(true);
    if (!players || score.problem || timeProblem) return haptics.warning();
    const result = { format: draft.format, ...lineupOf(players.map(({ id }) => id)), sets: score.sets };
    record.mutateAsync({ ...result, playedAt, allowDuplicate, ...occasionKeyOf(source) }).then(
      (match) => {
        haptics.success();
        toast(t(forOthers ? 'matches.record.savedForOthers' : 'matches.record.saved'));
        leaveFor(match.id);
      },
      () => haptics.warning(),
    );
  }

  const footer = (
    <>
      {hasTried && !players && <Notice tone="danger" message={t('matches.record.missingPlayers')} />}
      {/* The field at fault may be out of sight, behind the keyboard. */}
      {hasTried && players && (score.problem ?? timeProblem) && (
        <FormError problem={timeProblem ?? { code: 'invalid_input' }} />
      )}
      {!isOnline && (
        <Notice tone="muted" icon="cloud-offline-outline" message={t('matches.record.offline')} />
      )}
      {isOnline && !duplicateId && <FormError problem={refusal} />}
      {!score.problem && <Outcome sets={score.sets} forOthers={forOthers} />}
      {playedAt && (
        <Text variant="caption" tone="secondary" center>
          {t('matches.record.playedAt', { when: dayTime(playedAt) })}
        </Text>
      )}
      <Button
        label={t('matches.record.save')}
        loading={record.isPending}
        disabled={!isOnline}
        onPress={() => save(false)}
      />
    </>
  );

  return (
    <Screen title={t('matches.record.title')} backTo="/ranking" footer={footer}>
      {isResumed && (
        <Notice
          tone="muted"
          message={t('matches.record.resumed')}
          action={{ label: t('matches.record.startOver'), onPress: reset }}
        />
      )}
      {older && (
        <Notice
          tone="muted"
          message={t('matches.record.older', { when: dayTime(older.editedAt) })}
          action={{ label: t('matches.record.resume'), onPress: older.resume }}
        />
      )}
      <Segments
        label={t('matches.record.format')}
        options={FORMATS.map((value) => ({ value, label: t(`matches.formats.${value}`) }))}
        value={draft.format}
        onChange={(format) => change({ format })}
      />
      {role === 'admin' && (
        <ToggleRow
          label={t('matches.record.forOthers')}
          value={forOthers}
          onChange={(value) => change({ forOthers: value })}
        />
      )}
      <LineupFields
        draft={draft}
        sideNames={sideNames}
        onChange={(seats) => change({ seats })}
        marksEmptySeats={hasTried}
      />
      <SetWinner sets={draft.sets} forOthers={forOthers} onChange={(sets) => change({ sets })} />
      <SetFields
        sets={draft.sets}
        sideNames={sideNames}
        onChange={(sets) => change({ sets })}
        isStrict={hasTried}
      />
      <PlayedFields played={draft.played} onChange={(played) => change({ played })} problem={timeProblem} />
      {duplicateId && (
        <DuplicateSheet
          matchId={duplicateId}
          onSame={() => leaveFor(duplicateId)}
          onAnother={() => save(true)}
          onClose={record.reset}
        />
      )}
    </Screen>
  );
}
