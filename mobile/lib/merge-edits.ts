const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** An attachment is identified by its key alone: once saved, it has no `local` file. */
const getIdentity = (value: unknown) =>
  JSON.stringify(isRecord(value) && 'key' in value ? value.key : value);

const isEqual = (left: unknown, right: unknown) => getIdentity(left) === getIdentity(right);

const includesItem = (list: unknown[], item: unknown) => list.some((other) => isEqual(other, item));

function mergeValue(base: unknown, local: unknown, remote: unknown): unknown {
  if (isEqual(local, base)) return remote;
  if (isEqual(remote, base)) return local;
  if (Array.isArray(base) && Array.isArray(local) && Array.isArray(remote)) {
    return [
      ...remote.filter((item) => includesItem(local, item) || !includesItem(base, item)),
      ...local.filter((item) => !includesItem(remote, item) && !includesItem(base, item)),
    ];
  }
  if (isRecord(base) && isRecord(local) && isRecord(remote)) {
    return Object.fromEntries(
      Object.keys(local).map((key) => [key, mergeValue(base[key], local[key], remote[key])]),
    );
  }
  return local;
}

/**
 * Merges two edits of the form values `base`. A list keeps the additions and removals of both.
 * Any other value that both changed takes its `local` value.
 */
export const mergeEdits = <Values>(base: Values, local: Values, remote: Values) =>
  mergeValue(base, local, remote) as Values;
