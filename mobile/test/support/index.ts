export { createProblemResponse, fakeApi, throwNetworkError } from "../fake-api/fakeApi";
export { API_BASE_URL, START_TIME, TODAY, TOMORROW, YESTERDAY } from "../fake-api/fixtures";
export { advanceTime, enterText, openTab, pressButton, setCurrentTime, setForeground, setOnline } from "./interactions";
export { renderApp, restartApp } from "./renderApp";
