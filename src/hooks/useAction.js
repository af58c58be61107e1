import { useCallback, useRef, useState } from "react";
import { ValidationError } from "@/domain/validation";
import { useServiceContext } from "./useApp";
import { useLocale } from "./useLocale";

/**
 * Wraps a service function that writes. run(...args) calls serviceFunction(context, ...args) and resolves to
 * { isSuccess, value }; it never rejects. After a failure, errorMessage holds text for an InlineError and errorField
 * names the invalid field, if any.
 *
 * With isExclusive, a call made while another is pending is dropped, so a double tap submits once.
 */
export function useAction(serviceFunction, { isExclusive = false } = {}) {
  const context = useServiceContext();
  const { t } = useLocale();
  const [error, setError] = useState(null);
  const [isPending, setIsPending] = useState(false);
  const isLocked = useRef(false);

  const run = useCallback(
    async (...args) => {
      if (isLocked.current) return { isSuccess: false };

      isLocked.current = isExclusive;
      setIsPending(isExclusive);
      setError(null);
      try {
        return { isSuccess: true, value: await serviceFunction(context, ...args) };
      } catch (caughtError) {
        if (!(caughtError instanceof ValidationError)) console.warn(`${serviceFunction.name} failed`, caughtError);
        setError(caughtError);
        return { isSuccess: false };
      } finally {
        isLocked.current = false;
        setIsPending(false);
      }
    },
    [context, serviceFunction, isExclusive],
  );
  const clearError = useCallback(() => setError(null), []);

  return {
    run,
    clearError,
    /** Tracked only with isExclusive. */
    isPending,
    errorField: error?.field ?? null,
    errorMessage: error && t(error.messageKey ?? "common.errors.writeFailed", error.params),
  };
}
