export interface Clock {
  getNowMs(): number;
  /** The IANA name of the phone's current zone. */
  getTimeZone(): string;
}
