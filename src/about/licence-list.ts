export interface LicenceEntry {
  name: string;
  /** An SPDX expression. */
  licence: string;
  textIndex: number;
}

/** Written by `npm run generate:licences`. Many packages share one text. */
export interface LicenceList {
  entries: LicenceEntry[];
  texts: string[];
}
