export { apiMock } from "./api-mock";
export * from "./fixtures";
export { createTestGateways } from "./gateways";
export {
  advanceTime,
  getCurrentPath,
  getCurrentUrl,
  pickPlayers,
  pressButton,
  renderApp,
  setOnline,
} from "./render-app";
