/** Set on `globalThis` before the bundle runs, by a tool that prepares records outside the page. */
export type LaunchData = {
  storedValues: Record<string, string>;
  /** An ISO 8601 date and time with an offset, from which the clock runs. */
  time: string;
};

export const LAUNCH_DATA_KEY = 'pinwheelLaunchData';

export const getLaunchData = (): LaunchData | undefined => Reflect.get(globalThis, LAUNCH_DATA_KEY);
