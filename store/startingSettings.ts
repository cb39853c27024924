import { create } from "zustand";
import { storedSettingsLoaded } from "./persisted";
import "./useFilterStore";
import "./usePreferenceStore";

/** Whether the settings that the first screen needs hold what was stored. Loading this module starts to read them. */
export const useSettingsRead = create(() => false);

storedSettingsLoaded().then(() => useSettingsRead.setState(true));
