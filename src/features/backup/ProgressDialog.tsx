import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Dialog, ProgressBar } from '@/components';
import { useIsLocked } from '@/features/lock/LockContext';
import { useIsAppActive } from '@/features/lock/useIsAppActive';
import { useTranslation } from '@/i18n';

import type { ProgressListener } from './progress';

interface ProgressDialogProps<Result> {
  title: string;
  runTask: (onProgress: ProgressListener) => Promise<Result>;
  /** Receives the task's promise once it has settled. */
  onClose: (outcome: Promise<Result>) => void;
}

/** Starts a task when it opens, and blocks the app until the task has finished. */
export function ProgressDialog<Result>({
  title,
  runTask,
  onClose,
}: ProgressDialogProps<Result>): ReactNode {
  const { t } = useTranslation();
  const isLocked = useIsLocked();
  const isAppActive = useIsAppActive();
  const [percent, setPercent] = useState(0);
  const [outcome, setOutcome] = useState<Promise<Result> | null>(null);

  const startTask = useEffectEvent(() => {
    const task = runTask((fraction) => setPercent(Math.floor(fraction * 100)));
    const storeOutcome = (): void => setOutcome(task);
    task.then(storeOutcome, storeOutcome);
  });
  useEffect(() => startTask(), []);

  // The share sheet follows an export, and the system would draw it above Unlock.
  useEffect(() => {
    if (outcome && isAppActive && !isLocked) {
      onClose(outcome);
    }
  }, [isAppActive, isLocked, onClose, outcome]);

  return (
    <Dialog title={title} message={t('encryption.keepOpen')}>
      <ProgressBar fraction={percent / 100} accessibilityLabel={title} />
    </Dialog>
  );
}
