import { z } from "zod";

import { isFaithful } from "@shelf/rules/insights/sentence";

/** Less than the app waits for any answer. */
const TIMEOUT_MS = 12_000;

const INSTRUCTIONS = [
  "Each line is a finding about a collector's shelf of films and TV series.",
  "Reword each for the collector, warmly and briefly, keeping its meaning.",
  "Answer with one line for each finding, in the same order, and nothing else.",
  "A word in square brackets stands for a figure or a name, and is filled in later.",
  "Keep each exactly as it is, once, in the same order and with the same meaning.",
  "Add no number, in digits or in words, and name no film or series.",
].join(" ");

/** Thoughts that come in a field of their own are ignored. A model that only thought has no content. */
const choice = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completion = z.object({ choices: z.tuple([choice], z.unknown()) });

/** Ollama reads the first, and llama.cpp the second. */
const NO_THINKING = { reasoning_effort: "none", chat_template_kwargs: { enable_thinking: false } };

/** Takes a server's root, its /v1 or the whole route. `?model=` names the model, for Ollama. */
function requestFor(modelUrl: string): { url: URL; model: string } {
  const url = new URL(modelUrl);
  const model = url.searchParams.get("model") ?? "default";
  url.searchParams.delete("model");
  const base = url.pathname.replace(/(\/chat\/completions)?\/*$/, "");
  url.pathname = `${base || "/v1"}/chat/completions`;
  return { url, model };
}

/** Where the model's template opens the thoughts, only their closing tag is in the reply. */
function linesOf(reply: string): string[] {
  return reply
    .replace(/^[\s\S]*<\/think>/, "")
    .split("\n")
    .map((line) => line.replace(/^\s*(\d+[.)]|[-*•])\s+/, "").trim())
    .filter((line) => line !== "");
}

/** The templates in a language model's words. Throws unless every one of them is faithful. */
export async function reword(modelUrl: string, templates: string[]): Promise<string[]> {
  const { url, model } = requestFor(modelUrl);
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({
      model,
      temperature: 0.4,
      max_tokens: 2000,
      ...NO_THINKING,
      messages: [
        { role: "system", content: INSTRUCTIONS },
        { role: "user", content: templates.join("\n") },
      ],
    }),
    redirect: "error",
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`The model's server answered ${response.status}`);

  const [{ message, finish_reason }] = completion.parse(await response.json()).choices;
  if (finish_reason === "length") throw new Error("The model's reply was cut short");
  const lines = linesOf(message.content ?? "");
  if (lines.length !== templates.length)
    throw new Error(`The model wrote ${lines.length} lines for ${templates.length} findings`);
  if (!lines.every((line, at) => isFaithful(line, templates[at] ?? "")))
    throw new Error("The model's reply strays from the findings");
  return lines;
}
