import Fastify from "fastify";

interface ChatRequest {
  model: string;
  messages: { role: string; content: unknown }[];
}

export type FakeChatServer = Awaited<ReturnType<typeof startFakeChatServer>>;

/** Starts a chat-completions server on loopback that returns a configured response and records its requests. */
export async function startFakeChatServer() {
  const server = Fastify({ forceCloseConnections: true });
  const requests: ChatRequest[] = [];
  let response: { status: number; content?: string | null } | "suspended" = { status: 200, content: "Awoo!" };

  server.post<{ Body: ChatRequest }>("/v1/chat/completions", (request, reply) => {
    requests.push(request.body);
    if (response === "suspended") return;
    const message = { role: "assistant", content: response.content };
    reply.code(response.status).send({ choices: [{ index: 0, finish_reason: "stop", message }] });
  });

  return {
    baseUrl: `${await server.listen({ host: "127.0.0.1", port: 0 })}/v1`,
    requests,
    setReply(content: string | null) {
      response = { status: 200, content };
    },
    setStatus(status: number) {
      response = { status };
    },
    suspendResponses() {
      response = "suspended";
    },
    closeServer: () => server.close(),
  };
}
