type PluralSuffix = '_zero' | '_many';

const OTHER_SUFFIX = /_other$/;

function isTextGroup(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Copies every `_other` key to each of `suffixes`, since i18next has no fallback to `_other`. */
export function derivePluralForms<Group extends object>(
  group: Group,
  suffixes: readonly PluralSuffix[],
): Group {
  const overrides: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(group)) {
    if (isTextGroup(value)) {
      overrides[key] = derivePluralForms(value, suffixes);
    } else if (OTHER_SUFFIX.test(key)) {
      for (const suffix of suffixes) {
        overrides[key.replace(OTHER_SUFFIX, suffix)] = value;
      }
    }
  }
  return {...group, ...overrides};
}
