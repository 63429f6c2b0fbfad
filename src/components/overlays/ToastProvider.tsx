import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import { getErrorMessage } from '@/services/getErrorMessage';
import { createRequiredContext } from '@/utils/createRequiredContext';

import { Toast, type ToastProps } from './Toast';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 7000;

interface Toasts {
  showToast(message: string): void;
  showErrorMessage(message: string): void;
  /** Shows the translation of a thrown error. Pass it as a mutation's `onError`. */
  showError(error: unknown): void;
}

const [ToastContext, useToasts] = createRequiredContext<Toasts>('ToastContext');
export { useToasts };

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => setToast(null),
        toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  const toasts = useMemo(
    (): Toasts => ({
      showToast: (message) => setToast({ message, isError: false }),
      showErrorMessage: (message) => setToast({ message, isError: true }),
      showError: (error) => setToast({ message: getErrorMessage(error, t), isError: true }),
    }),
    [t],
  );

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
