import groupBy from 'lodash/groupBy';

import type { StorageProblem } from '../../store/persistence/storageProblems';

/** Logs span many keys, and the user sees those with the same fault as one problem. */
export type ProblemGroup = Pick<StorageProblem, 'kind' | 'collection'> & {
  id: string;
  problems: StorageProblem[];
};

export function groupProblems(allProblems: StorageProblem[]): ProblemGroup[] {
  const problemsById = groupBy(allProblems, ({ kind, collection }) => `${kind}:${collection}`);
  return Object.entries(problemsById).flatMap(([id, problems]) => {
    const [firstProblem] = problems;
    if (!firstProblem) return [];
    return { id, kind: firstProblem.kind, collection: firstProblem.collection, problems };
  });
}
