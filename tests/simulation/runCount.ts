/** `SIMULATION_SCALE=20` runs twenty times the usual number of cases. */
export const getRunCount = (defaultCount: number) =>
  defaultCount * Number(process.env.SIMULATION_SCALE ?? 1);
