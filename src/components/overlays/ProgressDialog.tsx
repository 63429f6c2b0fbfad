import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useTranslation } from '@/i18n';

import { Dialog } from './Dialog';
import { ProgressBar } from '../feedback/ProgressBar';

/** `onProgress` receives the finished part of the task, from 0 to 1. */
export type ProgressTask<Result> = (onProgress: (fraction: number) => void) => Promise<Result>;

interface ProgressDialogProps<Result> {
  title: string;
  runTask: ProgressTask<Result>;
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
  const [percent, setPercent] = useState(0);

  const startTask = useEffectEvent(() => {
    const outcome = runTask((fraction) => setPercent(Math.floor(fraction * 100)));
    const closeDialog = (): void => onClose(outcome);
    outcome.then(closeDialog, closeDialog);
  });
  useEffect(() => startTask(), []);

  return (
    <Dialog title={title} message={t('common.keepOpen')}>
      <ProgressBar fraction={percent / 100} accessibilityLabel={title} />
    </Dialog>
  );
}
