import uniq from 'lodash/uniq';

import type { LocalDate } from '../../../types/fields';
import { DATE_ORDERS, type DateCell, type DateOrder } from './dateCell';

/** One of the file's dates, and what it means in each order that could apply. */
export type DateOrderQuestion = { text: string; answers: { order: DateOrder; date: LocalDate }[] };

type ParsedCell = { text: string; cell: DateCell | null };

/**
 * The order that alone reads every date of `cells`, or else the question that decides it. A file
 * whose dates contradict each other also asks, and the dates that do not fit are then left out.
 */
export function findDateOrder(cells: ParsedCell[]): DateOrder | DateOrderQuestion {
  const samples = cells.flatMap(({ text, cell }) =>
    cell?.type === 'unordered' ? { text, dates: cell.dates } : [],
  );
  const fittingOrders = DATE_ORDERS.filter((order) => samples.every(({ dates }) => dates[order]));
  const orders = fittingOrders.length > 0 ? fittingOrders : DATE_ORDERS;
  const toAnswers = ({ dates }: (typeof samples)[number]) =>
    orders.flatMap((order) => (dates[order] ? { order, date: dates[order] } : []));

  const sample = samples.find(
    (candidate) => uniq(toAnswers(candidate).map(({ date }) => date)).length > 1,
  );
  if (sample) return { text: sample.text, answers: toAnswers(sample) };
  // No date has two meanings, so the choice only decides which dates are left out.
  const countDates = (order: DateOrder) => samples.filter(({ dates }) => dates[order]).length;
  return orders.reduce((best, order) => (countDates(order) > countDates(best) ? order : best));
}
