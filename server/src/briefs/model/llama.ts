import { availableParallelism } from "node:os";

export interface TextModel {
  /** The reply, which starts with the whole words of `opening`. One call at a time. */
  complete(prompt: string, opening: string, signal: AbortSignal): Promise<string>;
  close(): Promise<void>;
}

export interface ModelOptions {
  path: string;
  instructions: string;
  threads?: number | undefined;
}

const CONTEXT_TOKENS = 2048;
const REPLY_TOKENS = 450;

export async function loadModel({ path, instructions, threads }: ModelOptions): Promise<TextModel> {
  // Imported here, so that a backend without a model never loads the runtime.
  const { getLlama, LlamaChatSession, LlamaLogLevel } = await import("node-llama-cpp");
  const llama = await getLlama({
    // Left to itself, the library would download and compile llama.cpp where it has no binary.
    build: "never",
    skipDownload: true,
    logLevel: LlamaLogLevel.disabled,
    progressLogs: false,
    // One core is left for the other calls.
    maxThreads: threads ?? Math.max(1, availableParallelism() - 1),
  });
  try {
    const model = await llama.loadModel({ modelPath: path });
    const context = await model.createContext({ contextSize: { max: CONTEXT_TOKENS } });
    const session = new LlamaChatSession({ contextSequence: context.getSequence(), systemPrompt: instructions });
    return {
      async complete(prompt, opening, signal) {
        try {
          const reply = await session.prompt(prompt, {
            signal,
            responsePrefix: opening,
            maxTokens: REPLY_TOKENS,
            budgets: { thoughtTokens: 0 },
            // A penalty would steer the model away from the words of the facts.
            repeatPenalty: false,
          });
          // The library drops the space that follows a prefix.
          return opening + reply.slice(opening.length).replace(/^[\p{L}\d]/u, " $&");
        } finally {
          session.resetChatHistory();
        }
      },
      close: () => llama.dispose(),
    };
  } catch (error) {
    await llama.dispose();
    throw error;
  }
}
