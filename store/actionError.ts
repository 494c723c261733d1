type ActionErrorCode =
  | 'writeFailed'
  | 'storageBlocked'
  | 'scheduleLimit'
  | 'slotAlreadyLogged'
  | 'vialEmpty'
  | 'vialLimit'
  | 'backupLimit'
  | 'futureTime'
  | 'snoozeTooLate'
  | 'remindersOff'
  | 'shareFailed';

/** A store action was refused or could not be saved, and changed nothing. */
export class ActionError extends Error {
  constructor(
    readonly code: ActionErrorCode,
    cause?: unknown,
  ) {
    super(`Store action failed with code "${code}"`, { cause });
    this.name = 'ActionError';
  }
}
