import { pressButton } from './controls';

export const pressLogNow = (compoundName: string) => pressButton(`Log now: ${compoundName}`);

/** Opens the menu of a card on Today and presses each of `actionLabels` in turn. */
export async function chooseCardAction(compoundName: string, ...actionLabels: string[]) {
  await pressButton(`More actions for ${compoundName}`);
  for (const label of actionLabels) await pressButton(label);
}
