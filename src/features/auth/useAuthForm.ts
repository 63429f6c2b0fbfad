import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation, type TranslationKey } from '@/i18n';
import { ApiError, type ApiErrorCode } from '@/services/ApiError';
import { getErrorMessage } from '@/services/getErrorMessage';

interface AuthFormOptions<Values extends FieldValues> {
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<void>;
  /** The API errors that concern one field. Any other error becomes `submitError`. */
  fieldErrors: Partial<
    Record<ApiErrorCode, { name: FieldPath<Values>; messageKey: TranslationKey }>
  >;
}

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  isOffline: boolean;
  submitError: string | undefined;
}

export type AuthForm<Values extends FieldValues> = FormSubmission &
  Pick<UseFormReturn<Values>, 'control' | 'getValues' | 'setValue' | 'setFocus'>;

/** A form that calls the server: it submits once at a time, and shows each failure inline. */
export function useAuthForm<Values extends FieldValues>({
  defaultValues,
  onSubmit,
  fieldErrors,
}: AuthFormOptions<Values>): AuthForm<Values> {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { control, getValues, setValue, setFocus, setError, handleSubmit, formState } =
    useForm<Values>({ defaultValues });
  const { isSubmitting, errors } = formState;

  function showFailure(error: unknown): void {
    const fieldError = error instanceof ApiError ? fieldErrors[error.code] : undefined;
    if (fieldError) {
      setError(fieldError.name, { message: t(fieldError.messageKey) }, { shouldFocus: true });
    } else {
      setError('root', { message: getErrorMessage(error, t) });
    }
  }

  function submitForm(): void {
    if (!isSubmitting && !isOffline) {
      void handleSubmit((values) => onSubmit(values).catch(showFailure))();
    }
  }

  const submission = { submitForm, isSubmitting, isOffline, submitError: errors.root?.message };
  return { control, getValues, setValue, setFocus, ...submission };
}
