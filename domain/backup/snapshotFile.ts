import sortBy from 'lodash/sortBy';

const NAME_PATTERN = /^(\d+)-(\d+)-(\d+)\.(partial|latest|retained)$/;

/** The name holds all of this, so that a launch with intact storage reads no snapshot. */
export type SnapshotFile = {
  /** Orders the files, even after the phone's clock was set back. */
  sequenceNumber: number;
  createdAtMs: number;
  recordCount: number;
  /**
   * `partial` is still being written. `latest` is replaced by the next snapshot. `retained` dates
   * from before storage was found empty or damaged, and is never replaced.
   */
  status: 'partial' | 'latest' | 'retained';
};

export const getSnapshotFileName = (file: SnapshotFile): string =>
  `${file.sequenceNumber}-${file.createdAtMs}-${file.recordCount}.${file.status}`;

function parseName(name: string): SnapshotFile | [] {
  const match = NAME_PATTERN.exec(name);
  if (!match) return [];
  return {
    sequenceNumber: Number(match[1]),
    createdAtMs: Number(match[2]),
    recordCount: Number(match[3]),
    status: match[4] as SnapshotFile['status'],
  };
}

/** Newest first. */
export const parseSnapshotFileNames = (names: string[]): SnapshotFile[] =>
  sortBy(names.flatMap(parseName), ({ sequenceNumber }) => -sequenceNumber);
