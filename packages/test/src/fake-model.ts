import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

interface Prompt {
  model: string;
  messages: { role: string; content: string }[];
}

const THOUGHTS = "There are 3 findings.\nI should keep [TITLE] as it is.";
const saying = (content: string, more = {}, finish_reason = "stop"): object => ({
  message: { role: "assistant", content, ...more },
  finish_reason,
});

/** What the reply's one choice is, given a good wording. */
const CHOICES = {
  good: (text) => saying(text),
  "thinking as Ollama does": (text) => saying(text, { reasoning: THOUGHTS }),
  "thinking as llama.cpp does": (text) => saying(text, { reasoning_content: THOUGHTS }),
  "thinking in tags": (text) => saying(`<think>\n${THOUGHTS}\n</think>\n\n${text}`),
  "thinking up to a closing tag": (text) => saying(`${THOUGHTS}\n</think>\n${text}`),
  "only thinking": () => saying("", { reasoning: THOUGHTS }, "length"),
  "cut short": (text) => saying(text.slice(0, -1), {}, "length"),
  lying: (text) => saying(`${text} That is up 4,321%.`),
  "swapping figures": (text) => saying(text.replace(/(\[\w+\])(.*)(\[\w+\])/, "$3$2$1")),
} satisfies Record<string, (text: string) => object>;

export interface FakeModel extends AsyncDisposable {
  url: string;
  manner: keyof typeof CHOICES | "slow" | "down" | "nonsense";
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
    response.setHeader("content-type", "application/json");
    response.end(JSON.stringify({ choices: [CHOICES[fake.manner](lines.join("\n\n"))] }));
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
