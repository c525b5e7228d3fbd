/** An argument or file that the operator must correct. It is printed without a stack trace. */
export class InputError extends Error {
  override name = "InputError";
}
