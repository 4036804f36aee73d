import { once } from "node:events";
import { createServer } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { SERVER_TIME_HEADER } from "@shared/contract/auth";

/** Serves an Express app on a free loopback port, behind switches that a test flips. */
export async function startStandIn(app) {
  const switches = {
    latencyMs: 0,
    /** Drops the connection before the app sees the request. */
    offline: false,
    /** Lets the app act, then drops the connection. */
    loseAnswers: false,
    /** Gives a status to answer with in the app's place. */
    refuse: (_request): number | undefined => undefined,
  };
  const requests: string[] = [];

  const server = createServer(async (request, response) => {
    if (switches.latencyMs) await sleep(switches.latencyMs);
    if (switches.offline) return void request.socket.destroy();
    requests.push(`${request.method} ${request.url}`);
    const status = switches.refuse(request);
    if (status) {
      response.writeHead(status, {
        "Content-Type": "application/json",
        [SERVER_TIME_HEADER]: Date.now(),
      });
      return void response.end(JSON.stringify({ error: { code: "refused", message: "Refused." } }));
    }
    if (switches.loseAnswers) response.end = () => response.destroy();
    app(request, response);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    switches,
    requests,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
