export { apiMock } from "./api-mock";
export * from "./fixtures";
export { createTestGateways } from "./gateways";
export {
  advanceTime,
  getCurrentPath,
  getCurrentUrl,
  pressButton,
  renderApp,
  setOnline,
} from "./render-app";
