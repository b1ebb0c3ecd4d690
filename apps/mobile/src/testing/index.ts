export { apiMock } from "./api-mock";
export * from "./fixtures";
export { createTestGateways } from "./gateways";
export { advanceTime, getCurrentUrl, renderApp, setOnline } from "./render-app";
