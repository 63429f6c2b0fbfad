import { useDialogs } from './DialogProvider';
import { ProgressDialog, type ProgressTask } from './ProgressDialog';

type RunWithProgress = <Result>(title: string, runTask: ProgressTask<Result>) => Promise<Result>;

/** The returned function runs a task behind a blocking dialog, and settles as the task does. */
export function useProgressDialog(): RunWithProgress {
  const { showDialog } = useDialogs();
  return async (title, runTask) =>
    await showDialog<ReturnType<typeof runTask>>((close) => (
      <ProgressDialog title={title} runTask={runTask} onClose={close} />
    ));
}
