import { useRef, useState } from 'react';
import { toApiError, type ErrorCode, type ErrorValues } from '../../services/api/ApiError';
import { getCodeMessage, getErrorMessage } from '../../services/api/errorMessages';

/** A form's values while it is edited. An empty number, date or choice is null. */
export type Draft<Values> = {
  [Name in keyof Values]-?: Exclude<Values[Name], undefined> | null;
};

export interface InputError {
  code: ErrorCode;
  values: ErrorValues;
}

/** What `getFieldProps` gives a field component. */
export interface FieldProps<Value> {
  value: Value | null;
  onChange(value: Value): void;
  error?: InputError;
}

export function getInputErrorMessage(error: InputError | undefined): string | undefined {
  return error && getCodeMessage(error.code, error.values);
}

interface FormOptions<Values, Result> {
  initialValues: Draft<Values>;
  /** Sends the values. The server declares the rules, and its field errors appear at the fields. */
  submit(values: Values): Promise<Result>;
  onSuccess?(result: Result, values: Values): void;
}

type InputErrors = Partial<Record<string, InputError>>;

/** An error in a list or object, such as `skills.0.name`, is also listed under `skills`. */
function getInputErrors(error: unknown): InputErrors {
  const { fieldErrors, values } = toApiError(error);
  const inputErrors: InputErrors = {};
  for (const { field, code, limit } of fieldErrors) {
    const inputError = { code, values: limit === undefined ? values : { ...values, limit } };
    inputErrors[field] ??= inputError;
    inputErrors[field.replace(/\..*/, '')] ??= inputError;
  }
  return inputErrors;
}

/** A number field holds NaN while its text is not a number. JSON would send that as null. */
function findUnparsedNumbers(values: object): InputErrors {
  const names = Object.entries(values).flatMap(([name, value]) =>
    Number.isNaN(value) ? name : [],
  );
  return Object.fromEntries(names.map((name) => [name, { code: 'invalid', values: {} }]));
}

export function useForm<Values extends object, Result = unknown>(
  options: FormOptions<Values, Result>,
) {
  const [values, setValues] = useState(options.initialValues);
  const [savedValues, setSavedValues] = useState(options.initialValues);
  const [inputErrors, setInputErrors] = useState<InputErrors>({});
  const [submitError, setSubmitError] = useState<unknown>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // Refs, because a second tap or a navigation can happen before the next render.
  const isSubmittingRef = useRef(false);
  const isSavedRef = useRef(false);

  function setValue<Name extends keyof Values & string>(name: Name, value: Draft<Values>[Name]) {
    isSavedRef.current = false;
    setValues((current) => ({ ...current, [name]: value }));
    setInputErrors((current) => ({ ...current, [name]: undefined }));
    setSubmitError(null);
  }

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    const unparsedNumbers = findUnparsedNumbers(values);
    setInputErrors(unparsedNumbers);
    setSubmitError(null);
    if (Object.keys(unparsedNumbers).length > 0) return;

    isSubmittingRef.current = true;
    setIsSubmitting(true);
    try {
      // A required value that is still null comes back from the server as a `required` error.
      const result = await options.submit(values as Values);
      isSavedRef.current = true;
      setSavedValues(values);
      options.onSuccess?.(result, values as Values);
    } catch (error) {
      const errors = getInputErrors(error);
      setInputErrors(errors);
      if (!Object.keys(errors).some((name) => name in values)) setSubmitError(error);
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  }

  function getErrorSummary(): string | undefined {
    if (submitError) return getErrorMessage(submitError);
    const hasFieldError = Object.keys(values).some((name) => inputErrors[name]);
    return hasFieldError ? getCodeMessage('validation_failed') : undefined;
  }

  return {
    values,
    setValue,
    getFieldProps: <Name extends keyof Values & string>(name: Name) => ({
      value: values[name],
      onChange: (value: Draft<Values>[Name]) => setValue(name, value),
      error: inputErrors[name],
    }),
    /** `path` can be nested, such as `skills.0.name`. */
    getError: (path: string) => inputErrors[path],
    submit: () => void submit(),
    isSubmitting,
    isDirty: JSON.stringify(values) !== JSON.stringify(savedValues),
    /** The rejection of the last submit, if it belongs to no field. */
    submitError,
    errorSummary: getErrorSummary(),
    checkIsSaved: () => isSavedRef.current,
    /** Lets the user leave without a question, such as after deleting the edited record. */
    markSaved: () => void (isSavedRef.current = true),
  };
}

export type Form<Values extends object> = ReturnType<typeof useForm<Values>>;

export type FormStatus = Pick<
  Form<object>,
  'submit' | 'isSubmitting' | 'isDirty' | 'errorSummary' | 'checkIsSaved'
>;
