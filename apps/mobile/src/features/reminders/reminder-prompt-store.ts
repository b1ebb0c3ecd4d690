import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface ReminderPromptState {
  isRequested: boolean;
  /** Persisted: the explanation appears once per installation, and the banner remains. */
  isAnswered: boolean;
}

export const useReminderPromptStore = create<ReminderPromptState>()(
  persist((): ReminderPromptState => ({ isRequested: false, isAnswered: false }), {
    name: "reminder-prompt",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ isAnswered }) => ({ isAnswered }),
  }),
);

/** Call when the player commits to a match, which is when a reminder makes sense to them. */
export function requestReminderPrompt(): void {
  useReminderPromptStore.setState({ isRequested: true });
}

export function closeReminderPrompt(): void {
  useReminderPromptStore.setState({ isRequested: false, isAnswered: true });
}
