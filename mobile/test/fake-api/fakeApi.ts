import { PROBLEM_STATUSES } from "@triplate/contract";
import { AxiosError } from "axios";
import { randomUUID } from "node:crypto";
import { mockNetwork } from "../mocks/expoNetwork";
import { createDishes, createSettings, createUser, TODAY } from "./fixtures";

const DEFAULT_DISH_IDS = { breakfast: "oatmeal", lunch: "caesar-salad", dinner: "spaghetti-bolognese" };

export function createProblemResponse(code) {
  const status = PROBLEM_STATUSES[code];
  return { status, body: { type: "about:blank", title: code, status, code, detail: code } };
}

export function throwNetworkError() {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

/** An in-memory API that replaces the network adapter of axios. A route is written "GET /clips/:id". */
class FakeApi {
  resetState() {
    this.state = { user: createUser(), settings: createSettings(), dishes: createDishes(), meals: [], tokens: null };
    this.handlers = new Map();
    this.requests = [];
  }

  getHandler(route) {
    return this.handlers.get(route);
  }

  /** Returns a function that restores the previous handler. */
  setHandler(route, handler) {
    const previousHandler = this.getHandler(route);
    this.handlers.set(route, handler);
    return () => this.handlers.set(route, previousHandler);
  }

  listRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  issueTokens() {
    this.state.tokens = { sessionToken: randomUUID(), refreshToken: randomUUID() };
    return { ...this.state.tokens };
  }

  expireSessionToken() {
    this.state.tokens.sessionToken = null;
  }

  addMeal({ slot, ...overrides }) {
    const meal = {
      id: randomUUID(),
      userId: this.state.user.id,
      date: TODAY,
      slot,
      dishId: DEFAULT_DISH_IDS[slot],
      status: "planned",
      updatedAt: new Date().toISOString(),
      latestClip: null,
      ...overrides,
    };
    this.state.meals.push(meal);
    return meal;
  }

  async handleRequest(config) {
    if (!mockNetwork.isConnected) throwNetworkError();
    const { status, body = null } = await this.routeRequest(config);
    const response = { status, data: JSON.stringify(body), headers: {}, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`Request failed with status code ${status}`, undefined, config, undefined, response);
  }

  routeRequest(config) {
    const requestLine = `${config.method.toUpperCase()} ${config.url}`;
    for (const [route, handler] of this.handlers) {
      const match = new RegExp(`^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(requestLine);
      if (!match || !handler) continue;
      const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
      const request = { route, params: { ...match.groups }, query: config.params ?? {}, body, config };
      this.requests.push(request);
      const hasValidToken = config.headers.Authorization === `Bearer ${this.state.tokens?.sessionToken}`;
      const isPublic = config.url.startsWith("/auth/");
      return isPublic || hasValidToken ? handler(request) : createProblemResponse("unauthenticated");
    }
    return createProblemResponse("not_found");
  }
}

export const fakeApi = new FakeApi();
