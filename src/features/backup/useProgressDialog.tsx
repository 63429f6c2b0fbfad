import { useDialogs } from '@/components';

import type { ProgressListener } from './progress';
import { ProgressDialog } from './ProgressDialog';

type RunWithProgress = <Result>(
  title: string,
  runTask: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result>;

/** The returned function runs a task behind a blocking dialog, and settles as the task does. */
export function useProgressDialog(): RunWithProgress {
  const { showDialog } = useDialogs();
  return async (title, runTask) =>
    await showDialog<ReturnType<typeof runTask>>((close) => (
      <ProgressDialog title={title} runTask={runTask} onClose={close} />
    ));
}
