import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface ClaimPromptState {
  /** One `playerId:leagueId` for each prompt that was answered with "No". */
  dismissedKeys: string[];
}

export const useClaimPromptStore = create<ClaimPromptState>()(
  persist((): ClaimPromptState => ({ dismissedKeys: [] }), {
    name: "guest-claim-prompt",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function dismissClaimPrompt(promptKey: string): void {
  useClaimPromptStore.setState(({ dismissedKeys }) => ({
    dismissedKeys: [...dismissedKeys, promptKey],
  }));
}
