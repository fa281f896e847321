import type { ModelPorts } from '@server/ports/model';

/** The configured model's answer, with no tools. Null with no model; a failure is a refusal. */
export async function draftText({ chatModel }: ModelPorts, prompt: string) {
  if (!chatModel) return null;

  const { streamModel } = await import('@server/services/assistant/loop/stream-model');
  return streamModel({
    model: await chatModel.load(),
    messages: [{ role: 'user', content: prompt }],
    timeoutMs: chatModel.timeoutMs,
  });
}
