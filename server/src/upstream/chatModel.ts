import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import {
  APICallError,
  extractJsonMiddleware,
  extractReasoningMiddleware,
  generateText,
  jsonSchema,
  Output,
  wrapLanguageModel,
  type JSONSchema7,
  type UserContent,
} from 'ai';
import type { Locale } from '@/domain/food';
import type { ModelConfig } from '../config';
import { Failure } from '../http/failure';

export const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', ko: 'Korean' };

interface Question {
  /** Our words alone. */
  instructions: string;
  /** All that came from the phone. */
  data: UserContent;
  /** The fields of the JSON object to answer with. */
  fields: Record<string, JSONSchema7>;
  signal: AbortSignal;
}

export type ChatModel = (question: Question) => Promise<unknown>;

/** Every answer is asked for as JSON, so that "Sorry, I can't" never passes for one. */
export function chatModel({ baseUrl, name, apiKey }: ModelConfig): ChatModel {
  const provider = createOpenAICompatible({
    name: 'upstream',
    baseURL: baseUrl,
    apiKey,
    // Without this the schema is not sent.
    supportsStructuredOutputs: true,
  });
  const model = wrapLanguageModel({
    model: provider.chatModel(name),
    // From the last to the first: drop a <think> block, the blank lines after it, a code fence.
    middleware: [
      extractJsonMiddleware(),
      extractJsonMiddleware({ transform: (text) => text.trim() }),
      extractReasoningMiddleware({ tagName: 'think' }),
    ],
  });

  return async ({ instructions, data, fields, signal }) => {
    const schema = jsonSchema({
      type: 'object',
      properties: fields,
      required: Object.keys(fields),
      additionalProperties: false,
    });
    const result = await generateText({
      model,
      system: instructions,
      messages: [{ role: 'user', content: data }],
      output: Output.object({ schema }),
      temperature: 0.2,
      maxOutputTokens: 2000,
      // A retry would send the diary again, and outlast the app's wait.
      maxRetries: 0,
      abortSignal: signal,
    }).catch((error: unknown) => {
      const status = APICallError.isInstance(error) ? (error.statusCode ?? 0) : 0;
      throw status >= 400 ? new Failure(502, `The model server answered ${status}`) : error;
    });
    // A refusal or a cut-off answer does not always throw.
    if (result.finishReason !== 'stop') throw new Failure(502, 'The model did not finish');
    return result.output;
  };
}
