import { z } from "zod";

import { isFaithful } from "@shelf/rules/insights/faithful";
import { TITLE } from "@shelf/rules/insights/finding";

/** Less than the app waits for any answer. */
const TIMEOUT_MS = 12_000;

const INSTRUCTIONS = [
  "Each line is a finding about a collector's shelf of films and TV series.",
  "Reword each for the collector, warmly and briefly, keeping its meaning.",
  "Answer with one line for each finding, in the same order, and nothing else.",
  "Copy every number exactly, and add none, in digits or in words.",
  `${TITLE} stands for a title: keep it as it is, and name no film or series.`,
].join(" ");

const completion = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })], z.unknown()),
});

/** Takes a server's root, its /v1 or the whole route. `?model=` names the model, for Ollama. */
function requestFor(modelUrl: string): { url: URL; model: string } {
  const url = new URL(modelUrl);
  const model = url.searchParams.get("model") ?? "default";
  url.searchParams.delete("model");
  const base = url.pathname.replace(/(\/chat\/completions)?\/*$/, "");
  url.pathname = `${base || "/v1"}/chat/completions`;
  return { url, model };
}

function linesOf(reply: string): string[] {
  return reply
    .replace(/<think>[\s\S]*?<\/think>/, "")
    .split("\n")
    .map((line) => line.replace(/^\s*(\d[.)]|[-*•])\s+/, "").trim())
    .filter((line) => line !== "");
}

/** The sentences in a language model's words. Throws unless every one of them is faithful. */
export async function reword(modelUrl: string, sentences: string[]): Promise<string[]> {
  const { url, model } = requestFor(modelUrl);
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({
      model,
      temperature: 0.4,
      max_tokens: 600,
      messages: [
        { role: "system", content: INSTRUCTIONS },
        { role: "user", content: sentences.join("\n") },
      ],
    }),
    redirect: "error",
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`The model's server answered ${response.status}`);

  const lines = linesOf(completion.parse(await response.json()).choices[0].message.content);
  if (lines.length !== sentences.length)
    throw new Error(`The model wrote ${lines.length} lines for ${sentences.length} findings`);
  if (!lines.every((line, at) => isFaithful(line, sentences[at] ?? "")))
    throw new Error("The model's reply strays from the findings");
  return lines;
}
