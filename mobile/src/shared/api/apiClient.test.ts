import { createProblemResponse, fakeApi, throwNetworkError } from "../../../test/fake-api/fakeApi";
import { API_BASE_URL } from "../../../test/fake-api/fixtures";
import { mockSecureStore } from "../../../test/mocks/expoSecureStore";
import { nativeTokenStorage } from "../token-storage/native";
import { createApiConnection } from "./apiClient";
import { ApiError } from "./apiError";

const onSessionExpired = jest.fn();
let api;
let tokenManager;

beforeEach(async () => {
  await nativeTokenStorage.writeTokens(fakeApi.issueTokens());
  ({ api, tokenManager } = createApiConnection(API_BASE_URL, nativeTokenStorage, onSessionExpired));
});

describe("with an expired session token", () => {
  beforeEach(() => fakeApi.expireSessionToken());

  it("shares one refresh between concurrent requests", async () => {
    const responses = await Promise.all(Array.from({ length: 5 }, () => api.get("/me")));
    expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200, 200]);
    expect(fakeApi.listRequests("POST /auth/refresh")).toHaveLength(1);
  });

  it("stores the rotated tokens", async () => {
    await api.get("/me");
    expect(await nativeTokenStorage.readTokens()).toEqual(fakeApi.state.tokens);
  });

  it("resends a multipart body unchanged", async () => {
    const handler = jest.fn(() => ({ status: 200 }));
    fakeApi.setHandler("POST /clips", handler);
    const formData = new FormData();
    formData.append("durationMs", "3000");
    await api.post("/clips", formData);
    expect(handler.mock.lastCall[0].body).toBe(formData);
  });

  it("refreshes at most once per request", async () => {
    fakeApi.setHandler("GET /me", () => createProblemResponse("unauthenticated"));
    await expect(api.get("/me")).rejects.toMatchObject({ status: 401 });
    expect(fakeApi.listRequests("POST /auth/refresh")).toHaveLength(1);
  });

  it("expires the session when the refresh token is rejected", async () => {
    fakeApi.state.tokens = null;
    await expect(api.get("/me")).rejects.toThrow(ApiError);
    expect(onSessionExpired).toHaveBeenCalled();
  });

  it.each([
    ["a network error", throwNetworkError],
    ["a 500", () => createProblemResponse("internal_error")],
    ["a 429", () => createProblemResponse("rate_limited")],
    ["a 401 from a proxy", () => ({ status: 401, body: "Unauthorized" })],
  ])("retries with the same refresh token after %s", async (_name, handler) => {
    const restoreHandler = fakeApi.setHandler("POST /auth/refresh", handler);
    await expect(api.get("/me")).rejects.toThrow(ApiError);
    restoreHandler();
    await expect(api.get("/me")).resolves.toMatchObject({ status: 200 });
  });

  it("discards tokens that arrive after sign-out", async () => {
    fakeApi.setHandler("POST /auth/refresh", async () => {
      await tokenManager.endSession();
      return { status: 200, body: fakeApi.issueTokens() };
    });
    await expect(api.get("/me")).rejects.toThrow(ApiError);
    expect(await nativeTokenStorage.readTokens()).toBeNull();
  });
});

it("does not expire the session when the token storage throws", async () => {
  mockSecureStore.isLocked = true;
  await expect(api.get("/me")).rejects.toThrow(ApiError);
  expect(onSessionExpired).not.toHaveBeenCalled();
});

it.each([200, 401])("rejects a %i response that arrives in a later session", async status => {
  fakeApi.setHandler("GET /me", async () => {
    await tokenManager.startSession(fakeApi.issueTokens());
    return { status };
  });
  await expect(api.get("/me")).rejects.toThrow("The session ended");
});

it("does not refresh after a 401 from a sign-in route", async () => {
  await expect(api.post("/auth/email", { code: "999999" })).rejects.toMatchObject({ code: "invalid_code" });
  expect(fakeApi.listRequests("POST /auth/refresh")).toEqual([]);
});

it("revokes the refresh token when the session ends", async () => {
  await tokenManager.endSession();
  const { refreshToken } = fakeApi.state.tokens;
  expect(fakeApi.listRequests("POST /auth/sign-out")).toMatchObject([{ body: { refreshToken } }]);
});
