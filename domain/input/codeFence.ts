/** One block between two lines of backticks. A quotation mark outside it means a CSV cell's text. */
const FENCED_TEXT_PATTERN = /^((?:[^"`]*\n)?\uFEFF?`{3,}\w*\s*?\n)([^]*?)\n`{3,}[^"`]*$/;

/**
 * The content of a text that is one Markdown code block, with or without prose around it. Empty
 * lines replace what precedes it, so that row numbers stay those of the file.
 */
export function removeCodeFence(text: string): string {
  // The pattern is slow on a large file, and few files hold a fence.
  if (!text.includes('```')) return text;
  const [, opening, content] = FENCED_TEXT_PATTERN.exec(text) ?? [];
  return opening && content ? opening.replace(/[^\n]/g, '') + content : text;
}
