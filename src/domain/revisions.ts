import { ApiError } from "./api/errors";

// Optimistic concurrency for menu items, deals and settings sections. An edit carries the revision
// that it started from, and the server refuses it when the stored record has another.

/** The `revision` of a record that has not been saved yet. */
export const UNSAVED_REVISION = 0;

export type Revisioned = { revision: number };

type EditableField<Input> = Exclude<keyof Input, "id" | "revision">;

export type MergeRules<Input> = {
  /** Each returns one line, written for a manager. */
  changeFormatters: Record<EditableField<Input>, (next: Input, previous: Input) => string>;
  /** Fields that only make sense together, so that a merge takes them all from one edit. */
  coupledFields?: EditableField<Input>[];
};

function isFieldChanged<Input>(field: keyof Input, previous: Input, next: Partial<Input>): boolean {
  return JSON.stringify(previous[field]) !== JSON.stringify(next[field]);
}

/** True when `changes` would alter only the revision, as the retry of a successful save does. */
export function isAlreadyApplied<Fields>(stored: Fields, changes: Partial<Fields>): boolean {
  const fields = Object.keys(changes) as (keyof Fields)[];
  return fields.every((field) => field === "revision" || !isFieldChanged(field, stored, changes));
}

/** `storedRevision` is undefined when the record does not exist. `recordLabel` is a user's word. */
export function requireCurrentRevision(
  revision: number,
  storedRevision: number | undefined,
  recordLabel: string,
): void {
  if (revision === (storedRevision ?? UNSAVED_REVISION)) return;
  const verb = storedRevision === undefined ? "deleted" : "changed";
  throw new ApiError("edit_conflict", `This ${recordLabel} was ${verb} while you were editing it.`);
}

function listChangedFields<Input>(
  { changeFormatters }: MergeRules<Input>,
  previous: Input,
  next: Input,
): EditableField<Input>[] {
  const fields = Object.keys(changeFormatters) as EditableField<Input>[];
  return fields.filter((field) => isFieldChanged(field, previous, next));
}

/** Returns one line for each change. Coupled fields that share a formatter yield one line. */
export function describeChanges<Input>(
  rules: MergeRules<Input>,
  previous: Input,
  next: Input,
): string[] {
  const lines = listChangedFields(rules, previous, next).map((field) =>
    rules.changeFormatters[field](next, previous),
  );
  return [...new Set(lines)];
}

/** A three-way merge: returns `remote` with every field that `local` changed from `base`. */
export function mergeEdits<Input>(
  rules: MergeRules<Input>,
  { base, local, remote }: Record<"base" | "local" | "remote", Input>,
): Input {
  const { coupledFields = [] } = rules;
  const localFields = listChangedFields(rules, base, local);
  if (localFields.some((field) => coupledFields.includes(field))) {
    localFields.push(...coupledFields);
  }
  return { ...remote, ...Object.fromEntries(localFields.map((field) => [field, local[field]])) };
}
