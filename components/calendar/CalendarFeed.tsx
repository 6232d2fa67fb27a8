import { openURL } from 'expo-linking';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { toast, toastProblem } from '@/components/ui/Toast';
import { copyText } from '@/lib/device/clipboard';
import { fullFeedUrl, useCalendarFeed, useEndFeed, useStartFeed } from '@/lib/hooks/useCalendar';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';

function FeedLink({ url }: { url: string }) {
  const { t } = useText();
  const replace = useStartFeed();
  const end = useEndFeed();
  // Android has no program for webcal addresses unless the member installed one.
  const subscribe = () =>
    openURL(url.replace(/^https?/, 'webcal')).catch(() =>
      toast(t('notifications.calendar.cannotOpen'), 'danger'),
    );
  const copy = () => copyText(url).then((isCopied) => isCopied && toast(t('notifications.calendar.copied')));
  const question = {
    compact: true,
    variant: 'plain',
    message: t('notifications.calendar.endMessage'),
  } as const;
  return (
    <>
      <Text variant="caption" tone="muted" selectable>
        {url}
      </Text>
      <Row equal>
        <Button compact label={t('notifications.calendar.subscribe')} onPress={subscribe} />
        <Button compact variant="outline" label={t('notifications.calendar.copy')} onPress={copy} />
      </Row>
      <FactRow icon="lock-closed-outline" text={t('notifications.calendar.private')} />
      <Row equal>
        <ConfirmButton
          {...question}
          label={t('notifications.calendar.replace')}
          title={t('notifications.calendar.replaceTitle')}
          onConfirm={() => replace.mutateAsync({})}
        />
        <ConfirmButton
          {...question}
          label={t('notifications.calendar.end')}
          title={t('notifications.calendar.endTitle')}
          onConfirm={() => end.mutateAsync({})}
        />
      </Row>
    </>
  );
}

function StartButton() {
  const { t } = useText();
  const start = useStartFeed();
  return (
    <Button
      compact
      variant="outline"
      icon="calendar-outline"
      label={t('notifications.calendar.start')}
      loading={start.isPending}
      disabled={!useOnline()}
      onPress={() => start.mutate({}, { onError: ({ problem }) => toastProblem(problem) })}
    />
  );
}

/** The member's private feed of their plans: making it, subscribing to it, replacing it and ending it. */
export function CalendarFeed() {
  const { t } = useText();
  return (
    <QueryView query={useCalendarFeed()}>
      {({ url }) => (
        <Card>
          <Text variant="small" tone="secondary">
            {t('notifications.calendar.intro')}
          </Text>
          {url ? <FeedLink url={fullFeedUrl(url)} /> : <StartButton />}
        </Card>
      )}
    </QueryView>
  );
}
