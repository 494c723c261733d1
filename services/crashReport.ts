/** The app is one bundle, so a frame needs no file path; on iOS that path holds an install id. */
type StackFrame = { functionName: string; line: number; column: number };

type CrashReport = { errorType: string; frames: StackFrame[] };

const MAX_FRAME_COUNT = 50;
const IDENTIFIER_PATTERN = /^\w+$/;
/** Matches Hermes frames such as `    at saveLog (address at /path/main.jsbundle:1:5120)`. */
const FRAME_PATTERN = /^ +at ([\w$.?<>]+) \(.*:(\d+):(\d+)\)$/;

/**
 * A stack starts with `Type: message`, and lines of the message can look like frames. Returns no
 * lines where the stack does not start that way, because the message's end is then unknown.
 */
function listLinesAfterMessage({ stack = '', message }: Error): string[] {
  const [errorType] = stack.split(/[:\n]/, 1);
  const header = message === '' ? `${errorType}\n` : `${errorType}: ${message}\n`;
  return stack.startsWith(header) ? stack.slice(header.length).split('\n') : [];
}

function parseFrame(stackLine: string): StackFrame | null {
  const [, functionName, line, column] = FRAME_PATTERN.exec(stackLine) ?? [];
  if (functionName === undefined) return null;
  return { functionName, line: Number(line), column: Number(column) };
}

/** Leaves out the error's message and any thrown non-error value: both can hold user data. */
export function createCrashReport(error: unknown): CrashReport {
  if (!(error instanceof Error)) return { errorType: typeof error, frames: [] };
  return {
    errorType: IDENTIFIER_PATTERN.test(error.name) ? error.name : 'Error',
    frames: listLinesAfterMessage(error)
      .map(parseFrame)
      .filter((frame) => frame !== null)
      .slice(0, MAX_FRAME_COUNT),
  };
}
