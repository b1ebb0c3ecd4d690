import { useFocusEffect } from "expo-router";

import { useGoBack } from "../../hooks/use-go-back";

/** Android also delivers the sign-in return link to the router. The identity gateway reads its token. */
export function AuthReturnScreen(): null {
  useFocusEffect(useGoBack());
  return null;
}
