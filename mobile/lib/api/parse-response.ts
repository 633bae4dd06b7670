import type * as z from 'zod';

type Issue = z.core.$ZodIssue;
type Container = Record<PropertyKey, unknown>;

const OMITTED = Symbol('omitted');
const receivedLengths = new WeakMap<object, number>();

/** True for a value outside an enum, and for a discriminator that selects no member of a union. */
function isUnknownValue(issue: Issue): boolean {
  if (issue.code !== 'invalid_union') return issue.code === 'invalid_value';
  return issue.errors.length === 0 || issue.errors.some((issues) => issues.every(isUnknownValue));
}

function getValue(root: unknown, path: PropertyKey[]): unknown {
  return path.reduce((value, key) => (value as Container | undefined)?.[key], root);
}

function setValue(root: unknown, path: PropertyKey[], value: unknown): void {
  const parent = getValue(root, path.slice(0, -1));
  const key = path.at(-1);
  if (parent && typeof parent === 'object' && key !== undefined) (parent as Container)[key] = value;
}

function removeOmittedItems(value: unknown): unknown {
  if (Array.isArray(value)) return value.filter((item) => item !== OMITTED).map(removeOmittedItems);
  if (!value || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, removeOmittedItems(child)]),
  );
}

/**
 * Parses a response of a server that may be newer than this app, and may modify `body`. For an
 * enum value that `schema` lacks, it does the first of these that `schema` allows:
 * 1. leaves the field undefined, or else null;
 * 2. omits the innermost list item that contains the field;
 * 3. uses the enum's first value, which must therefore be the one that grants the least.
 */
export function parseResponse<Data>(schema: z.ZodType<Data>, body: unknown): Data {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  if (!result.error.issues.every(isUnknownValue)) throw result.error;

  let { issues } = result.error;
  for (const emptyValue of [undefined, null]) {
    for (const { path } of issues) setValue(body, path, emptyValue);
    const rejectedPaths = new Set(
      schema.safeParse(body).error?.issues.map(({ path }) => path.join('.')),
    );
    issues = issues.filter(({ path }) => rejectedPaths.has(path.join('.')));
  }

  for (const issue of issues) {
    const itemDepth = issue.path.findLastIndex((key) => typeof key === 'number') + 1;
    if (itemDepth > 0) setValue(body, issue.path.slice(0, itemDepth), OMITTED);
    else if (issue.code === 'invalid_value') setValue(body, issue.path, issue.values[0]);
  }

  const data = schema.parse(removeOmittedItems(body));
  for (const [key, received] of Object.entries(body as Container)) {
    const list = getValue(data, [key]);
    if (Array.isArray(list) && Array.isArray(received)) receivedLengths.set(list, received.length);
  }
  return data;
}

/** The length of a response's top-level `list` with its omitted items, which paging depends on. */
export const getReceivedLength = (list: unknown[]) => receivedLengths.get(list) ?? list.length;
