import type { SettingsRepository } from '~/shared/services';

export function createFakeSettings(
  initialValues: Record<string, unknown> = {},
): SettingsRepository {
  const storedValues = { ...initialValues };
  return {
    read: async (key) => storedValues[key] ?? null,
    write: async (values) => void Object.assign(storedValues, JSON.parse(JSON.stringify(values))),
  };
}
