/**
 * A user's or a document's text as one quoted string. Model servers read `<|im_end|>` or `[INST]`
 * in a message as the chat template's own markers, so brackets are swapped for look-alikes.
 */
export function quoteForPrompt(text: string): string {
  return JSON.stringify(
    text
      .replaceAll('<', '‹')
      .replaceAll('>', '›')
      .replaceAll('[', '(')
      .replaceAll(']', ')'),
  );
}
