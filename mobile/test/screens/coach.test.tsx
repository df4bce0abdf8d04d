import { fireEvent, screen } from "@testing-library/react-native";
import { FlatList, Linking } from "react-native";
import { addExchange, addUnansweredMessage, installCoachHandlers } from "../fake-api/coach";
import {
  advanceTime,
  createProblemResponse,
  enterText,
  fakeApi,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  throwNetworkError,
} from "../support";

const SEND_ROUTE = "POST /coach/messages";
const REPORT_ROUTE = "POST /coach/messages/:id/report";
const UNAVAILABLE_TEXT = "Coach is unavailable, try later";

function renderCoach() {
  return renderApp({ url: "/coach" });
}

async function sendMessage(text) {
  await enterText("Message Fen", text);
  await pressButton("Send");
}

function addExchanges(exchangeCount) {
  for (let index = 0; index < exchangeCount; index++) addExchange(`message ${index}`);
}

beforeEach(installCoachHandlers);

describe("history", () => {
  it("labels the coach as automated", async () => {
    await renderCoach();

    expect(screen.getByText("Automated assistant")).toBeOnTheScreen();
  });

  it("renders cached messages after an offline restart", async () => {
    addExchange("hello");
    await renderCoach();
    await setOnline(false);

    await restartApp({ url: "/coach" });

    expect(screen.getByText("Reply to hello")).toBeOnTheScreen();
  });

  it("links to the helpline directory under a reply that names it", async () => {
    addExchange("findahelpline.com");
    await renderCoach();

    await pressButton("Find a helpline");

    expect(Linking.openURL).toHaveBeenCalledWith("https://findahelpline.com");
  });

  it("prepends the previous page when the list reaches its start", async () => {
    addExchanges(26);
    await renderCoach();

    fireEvent(screen.UNSAFE_getByType(FlatList), "startReached");
    await advanceTime(0);

    const rowIds = screen.UNSAFE_getByType(FlatList).props.data.map(row => row.id);
    expect(rowIds).toEqual(fakeApi.state.coachMessages.map(message => message.id));
  });
});

describe("sending", () => {
  it("renders the trimmed message followed by its reply", async () => {
    await renderCoach();

    await sendMessage("  hello ");

    expect(screen.getAllByText(/hello/).map(element => element.props.children)).toEqual(["hello", "Reply to hello"]);
  });

  it("clears the input", async () => {
    await renderCoach();

    await sendMessage("hello");

    expect(screen.getByLabelText("Message Fen")).toHaveDisplayValue("");
  });

  it("sends a suggestion from the empty state", async () => {
    await renderCoach();

    await pressButton("What's next?");

    expect(screen.getByText("Reply to What's next?")).toBeOnTheScreen();
  });

  it("shows the typing indicator while the request is pending", async () => {
    fakeApi.setHandler(SEND_ROUTE, () => new Promise(() => {}));
    await renderCoach();

    await sendMessage("hello");

    expect(screen.getByLabelText("Fen is typing")).toBeOnTheScreen();
  });

  it.each([
    ["blank", " \n "],
    ["oversized", "a".repeat(1001)],
  ])("disables Send when the draft is %s", async (_title, draft) => {
    await renderCoach();

    await enterText("Message Fen", draft);

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });
});

describe("failed request", () => {
  it.each([
    ["a 503", () => createProblemResponse("coach_unavailable")],
    ["a network error", throwNetworkError],
  ])("keeps the message with an error after %s", async (_title, handleRequest) => {
    fakeApi.setHandler(SEND_ROUTE, handleRequest);
    await renderCoach();

    await sendMessage("hello");

    expect(screen.getByText("hello")).toBeOnTheScreen();
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  });

  it("keeps an unsent message across a restart", async () => {
    await renderCoach();
    await setOnline(false);
    await sendMessage("hello");

    await restartApp({ url: "/coach" });

    expect(screen.getByText("hello")).toBeOnTheScreen();
  });

  it("retries with the same message id", async () => {
    fakeApi.setHandler(SEND_ROUTE, throwNetworkError);
    await renderCoach();
    await sendMessage("hello");

    await pressButton("Try again");

    const [firstRequest, secondRequest] = fakeApi.listRequests(SEND_ROUTE);
    expect(secondRequest.body).toEqual({ id: firstRequest.body.id, text: "hello" });
  });

  it("replaces the error of a stored message with its reply after a retry", async () => {
    addUnansweredMessage("hello");
    await renderCoach();

    await pressButton("Try again");

    expect(screen.getAllByText(/hello/)).toHaveLength(2);
    expect(screen.queryByText(UNAVAILABLE_TEXT)).toBeNull();
  });

  it("does not duplicate a message whose response was lost", async () => {
    fakeApi.setHandler(SEND_ROUTE, ({ body }) => {
      addExchange(body.text, body.id);
      throwNetworkError();
    });
    await renderCoach();
    await sendMessage("hello");
    await advanceTime(60_000);

    await restartApp({ url: "/coach" });

    expect(await screen.findByText("Reply to hello")).toBeOnTheScreen();
    expect(screen.getAllByText("hello")).toHaveLength(1);
  });
});

describe("free limit", () => {
  beforeEach(() => addExchanges(10));

  it("opens Paywall on a 429", async () => {
    const app = await renderCoach();

    await sendMessage("one more");

    expect(app.getPathnameWithParams()).toBe("/paywall?source=coach");
  });

  it("restores the rejected message as the draft", async () => {
    await renderCoach();
    await sendMessage("one more");

    await pressButton("Close");

    expect(screen.getByLabelText("Message Fen")).toHaveDisplayValue("one more");
  });
});

describe("reporting", () => {
  let reply;

  function longPressReply() {
    fireEvent(screen.getByText(reply.text), "longPress");
  }

  async function submitReport(note = "") {
    longPressReply();
    fireEvent.press(screen.getByRole("radio", { name: "Wrong" }));
    await enterText("Note (optional)", note);
    await pressButton("Send report");
  }

  beforeEach(async () => {
    reply = addExchange("hello");
    await renderCoach();
  });

  it("posts the reason and the note for the pressed message", async () => {
    await submitReport("Lunch is done");

    expect(fakeApi.listRequests(REPORT_ROUTE)).toMatchObject([
      { params: { id: reply.id }, body: { reason: "wrong", note: "Lunch is done" } },
    ]);
  });

  it("marks the message as reported", async () => {
    await submitReport();

    expect(screen.getByText("Reported")).toBeOnTheScreen();
  });

  it("opens the sheet from the accessibility action", () => {
    fireEvent(screen.getByLabelText(`Fen: ${reply.text}`), "accessibilityAction", {
      nativeEvent: { actionName: "report" },
    });

    expect(screen.getByRole("heading", { name: "Report message" })).toBeOnTheScreen();
  });

  it("disables submission until a reason is selected", () => {
    longPressReply();

    expect(screen.getByRole("button", { name: "Send report" })).toBeDisabled();
  });

  it("keeps the note when the request fails", async () => {
    fakeApi.setHandler(REPORT_ROUTE, throwNetworkError);

    await submitReport("Lunch is done");

    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("Lunch is done");
  });

  it("keeps the note when the sheet is closed and reopened", async () => {
    longPressReply();
    await enterText("Note (optional)", "Lunch is done");
    await pressButton("Close");

    longPressReply();

    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("Lunch is done");
  });
});
