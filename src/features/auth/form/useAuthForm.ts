import { useForm, type UseFormReturn } from 'react-hook-form';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation, type TranslationKey } from '@/i18n';
import { ApiError, hasErrorCode, type ApiErrorCode } from '@/services/ApiError';
import { getErrorMessage } from '@/services/getErrorMessage';

import { normalizeEmail, normalizePassword } from '../credentials';

const EMPTY_VALUES = { email: '', password: '', newPassword: '', repeatedPassword: '', code: '' };

/** Each form renders, and so validates, only the fields that it needs. */
type AuthFormValues = typeof EMPTY_VALUES;

interface FieldError {
  name: keyof AuthFormValues;
  messageKey: TranslationKey;
}

interface AuthFormOptions {
  initialEmail?: string;
  /** Receives the normalized values, once each rendered field is valid. */
  onSubmit: (values: AuthFormValues) => Promise<void>;
  /** The API errors that concern one field. Any other error becomes `submitError`. */
  fieldErrors: Partial<Record<ApiErrorCode, FieldError>>;
}

export interface AuthForm extends Pick<
  UseFormReturn<AuthFormValues>,
  'control' | 'getValues' | 'setValue' | 'setFocus'
> {
  submitForm: () => void;
  isSubmitting: boolean;
  isOffline: boolean;
  submitError: string | undefined;
}

/** A form that calls the server: it submits once at a time, and shows each failure inline. */
export function useAuthForm({
  initialEmail = '',
  onSubmit,
  fieldErrors,
}: AuthFormOptions): AuthForm {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { control, getValues, setValue, setFocus, setError, handleSubmit, formState } = useForm({
    defaultValues: { ...EMPTY_VALUES, email: initialEmail },
  });
  const { isSubmitting, errors } = formState;

  function showFailure(error: unknown): void {
    const fieldError = error instanceof ApiError ? fieldErrors[error.code] : undefined;
    if (fieldError) {
      setError(fieldError.name, { message: t(fieldError.messageKey) }, { shouldFocus: true });
    } else {
      // These requests are quick, so a timeout means that the server is unreachable.
      const message = hasErrorCode(error, 'timeout')
        ? t('errors.needsConnection')
        : getErrorMessage(error, t);
      setError('root', { message });
    }
  }

  function submitForm(): void {
    if (!isSubmitting && !isOffline) {
      void handleSubmit((values) => onSubmit(normalizeValues(values)).catch(showFailure))();
    }
  }

  const submitError = errors.root?.message;
  return {
    control,
    getValues,
    setValue,
    setFocus,
    submitForm,
    isSubmitting,
    isOffline,
    submitError,
  };
}

function normalizeValues(values: AuthFormValues): AuthFormValues {
  return {
    ...values,
    email: normalizeEmail(values.email),
    password: normalizePassword(values.password),
    newPassword: normalizePassword(values.newPassword),
  };
}
