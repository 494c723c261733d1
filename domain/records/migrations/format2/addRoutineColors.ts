import sortBy from 'lodash/sortBy';
import * as v from 'valibot';

import { listMatchingRecords, type MigrationStep, updateRecords } from '../migrationStep';

const COLORS = ['green', 'violet', 'teal', 'pink', 'blue', 'slate'];

const CompoundFieldsSchema = v.object({ archivedAt: v.nullable(v.string()) });

/** Colours are assigned in turn, to current compounds before deleted ones. */
export const addRoutineColors: MigrationStep = ({ compounds }) => {
  const orderedCompounds = sortBy(
    listMatchingRecords(compounds, CompoundFieldsSchema),
    ({ archivedAt }) => archivedAt !== null,
  );
  return {
    compounds: updateRecords(compounds, CompoundFieldsSchema, (compound) => ({
      color: COLORS[orderedCompounds.indexOf(compound) % COLORS.length],
    })),
  };
};
