import { useMemo, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { createRequiredContext } from '@/utils/createRequiredContext';

import { ConfirmationDialog, type ConfirmationOptions } from './ConfirmationDialog';
import { Layer } from './Layer';

type RenderDialog<Result> = (close: (result: Result) => void) => ReactNode;

interface Dialogs {
  /**
   * Shows a `Dialog` or `Sheet` and resolves with the value that it passes to `close`.
   * It renders outside the navigator, so navigate after the promise resolves.
   */
  showDialog<Result = void>(renderDialog: RenderDialog<Result>): Promise<Result>;
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
}

const [DialogContext, useDialogs] = createRequiredContext<Dialogs>('DialogContext');
export { useDialogs };

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [stack, setStack] = useState<{ id: number; element: ReactNode }[]>([]);
  const nextId = useRef(0);

  const dialogs = useMemo((): Dialogs => {
    function showDialog<Result>(renderDialog: RenderDialog<Result>): Promise<Result> {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        const id = nextId.current++;
        const element = renderDialog((result) => {
          setStack((entries) => entries.filter((entry) => entry.id !== id));
          resolve(result);
        });
        setStack((entries) => [...entries, { id, element }]);
      });
    }
    return {
      showDialog,
      requestConfirmation: (options) =>
        showDialog<boolean>((close) => <ConfirmationDialog {...options} onClose={close} />),
    };
  }, []);

  return (
    <DialogContext value={dialogs}>
      <Layer isCovered={stack.length > 0}>{children}</Layer>
      {stack.map(({ id, element }, index) => (
        <View key={id} style={StyleSheet.absoluteFill}>
          <Layer isCovered={index < stack.length - 1}>{element}</Layer>
        </View>
      ))}
    </DialogContext>
  );
}
