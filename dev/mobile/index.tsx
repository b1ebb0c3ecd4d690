import "@expo/metro-runtime";
import "expo-router/build/fast-refresh";
import { App } from "@remontada/mobile/src/root/app";
import { prepareDevice } from "@remontada/mobile/src/root/prepare-device";
import { registerRootComponent } from "expo";

import { getDevApiUrl } from "./api-url";
import { createDevGateways } from "./gateways";
import { testLoginIdentity } from "./test-login/identity";
import { TestLoginPicker } from "./test-login/picker";

const apiUrl = getDevApiUrl();
const gateways = createDevGateways(testLoginIdentity);

prepareDevice();
registerRootComponent(() => (
  <App apiUrl={apiUrl} gateways={gateways}>
    <TestLoginPicker />
  </App>
));
