import { zodResolver } from '@hookform/resolvers/zod';
import type { Endpoint, EndpointInput, EndpointOutput } from '@loquat/domain/common/endpoint';
import { describeIssue } from '@loquat/domain/common/validationMessages';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import type { z } from 'zod';
import { toRequestFailure } from '../api/RequestFailure';
import { useApiMutation } from '../api/useApiMutation';
import { useLanguage } from '../i18n/i18n';
import { useStoredFormValues } from './useStoredFormValues';

interface ApiFormOptions<E extends Endpoint, Values extends FieldValues> {
  defaultValues: DefaultValues<Values>;
  /** Values that are held outside the form. They are added before validation. */
  externalValues?: Partial<Values>;
  /** Adjusts the validated values before they are sent. */
  toInput?: (values: Values) => EndpointInput<E>;
  onSuccess?: (output: EndpointOutput<E>, values: Values) => void;
  idempotencyKey?: string;
  /** If set, unsaved values survive leaving the screen and a restart. */
  storageName?: string;
}

type ObjectEndpoint = Endpoint & { input: z.ZodType<unknown, FieldValues> };

/** A form that is validated by the endpoint's own schema, and submitted to it. */
export function useApiForm<E extends ObjectEndpoint>(
  endpoint: E,
  options: NoInfer<ApiFormOptions<E, EndpointInput<E>>>,
) {
  type Values = EndpointInput<E>;
  const language = useLanguage();
  const mutation = useApiMutation(endpoint, options.idempotencyKey);
  const getIssueMessage = (issue: z.core.$ZodRawIssue) => describeIssue(issue)[language];
  const validate = zodResolver(
    endpoint.input as z.ZodType<FieldValues, FieldValues>,
    { error: getIssueMessage },
    { raw: true },
  ) as unknown as Resolver<Values>;
  const form = useForm<Values>({
    defaultValues: options.defaultValues,
    resolver: (values, ...rest) => validate({ ...values, ...options.externalValues }, ...rest),
  });

  useStoredFormValues(form, options.storageName);

  const submit = form.handleSubmit(async (values) => {
    try {
      const output = await mutation.mutateAsync(options.toInput?.(values) ?? values);
      form.reset(values, { keepValues: true });
      options.onSuccess?.(output, values);
    } catch (error) {
      for (const { path, text } of toRequestFailure(error).fieldErrors) {
        form.setError(path as Path<Values>, { message: text[language] });
      }
    }
  });

  return {
    ...form,
    submit: () => submit(),
    isPending: mutation.isPending,
    error: mutation.error,
    isDirty: form.formState.isDirty,
  };
}
