import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "i18next";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { fitBlanks, isBlank } from "./blanks";

/** A form that checks itself with the same schema as the server. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues?: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const check = zodResolver(schema, {
    // Only for rules that bring no message of their own.
    error: ({ input }) => t(isBlank(input) ? "form.required" : "form.invalid"),
  });
  const resolver: Resolver<Input, unknown, Output> = (values, context, options) =>
    check(fitBlanks(schema, values), context, options);
  return useForm({ resolver, defaultValues });
}
