export { getSettingsQuery, useSaveSettings, useSettings } from './model/settingsQueries';
export {
  DEFAULT_SETTINGS,
  LABEL_KEYS,
  labelsSchema,
  receiptSettingsSchema,
  settingsSchema,
} from './model/settingsSchema';
export { useSettingsForm } from './model/useSettingsForm';
