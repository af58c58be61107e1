import * as v from "valibot";

/** An input that breaks a rule. messageKey and params select the text that the student sees. */
export class ValidationError extends Error {
  constructor(message, { field = null, messageKey, params = {} }) {
    super(message);
    this.name = "ValidationError";
    this.field = field;
    this.messageKey = messageKey;
    this.params = params;
  }
}

const MESSAGE_KEY_BY_ISSUE_TYPE = {
  non_empty: "common.errors.required",
  max_length: "common.errors.tooLong",
  min_value: "common.errors.tooSmall",
  max_value: "common.errors.tooLarge",
};

/** Returns input normalized by schema, or throws a ValidationError for its first invalid field. */
export function parseEntity(schema, input) {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;

  const [issue] = result.issues;
  const field = v.getDotPath(issue);
  throw new ValidationError(`${field} is invalid: ${issue.message}`, {
    field,
    messageKey: MESSAGE_KEY_BY_ISSUE_TYPE[issue.type] ?? "common.errors.invalid",
    params: { limit: issue.requirement },
  });
}
