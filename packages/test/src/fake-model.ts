import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

interface Prompt {
  model: string;
  messages: { role: string; content: string }[];
}

export interface FakeModel extends AsyncDisposable {
  url: string;
  manner: "good" | "slow" | "down" | "lying" | "nonsense";
  heard: { path: string | undefined; prompt: Prompt }[];
}

/** A chat-completions server on loopback. Its good wording puts "Notably: " before each finding. */
export async function startFakeModel(): Promise<FakeModel> {
  const server = createServer(async (request, response) => {
    const prompt = (await json(request)) as Prompt;
    fake.heard.push({ path: request.url, prompt });
    if (fake.manner === "slow") return;
    if (fake.manner === "down") return void request.socket.destroy();
    if (fake.manner === "nonsense") return void response.end("<html>Loading the model</html>");

    const findings = prompt.messages.at(-1)?.content.split("\n") ?? [];
    const lines = findings.map((finding, at) => `${at + 1}. Notably: ${finding}`);
    const content = lines.join("\n\n") + (fake.manner === "lying" ? " That is up 4,321%." : "");
    response.setHeader("content-type", "application/json");
    response.end(JSON.stringify({ choices: [{ message: { role: "assistant", content } }] }));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const fake: FakeModel = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    manner: "good",
    heard: [],
    async [Symbol.asyncDispose]() {
      server.close();
      server.closeAllConnections();
    },
  };
  return fake;
}
