import { useEffect, useState, type ReactNode } from 'react';

import { ThemedText } from '@/components';
import { useTranslation } from '@/i18n';

const POLL_INTERVAL_MS = 200;

/** Whole seconds. It is hidden from screen readers, which would speak every change. */
export function ElapsedTime({ getElapsedMs }: { getElapsedMs: () => number }): ReactNode {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setSeconds(Math.floor(getElapsedMs() / 1000)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [getElapsedMs]);
  return (
    <ThemedText aria-hidden variant="caption" color="textSecondary">
      {t('associationTest.seconds', { seconds })}
    </ThemedText>
  );
}
