import type { SteppedTask } from '../domain/records/steppedTask';

/** Receives the completed fraction of a task, from 0 to 1. */
export type FractionListener = (fraction: number) => void;

/** A timer lets React render and handle touches, which a resolved promise does not. */
export const yieldToUi = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

export async function runWithProgress<Result>(
  task: SteppedTask<Result>,
  onProgress?: FractionListener,
): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    onProgress?.(step.value);
    await yieldToUi();
    step = task.next();
  }
  onProgress?.(1);
  return step.value;
}
