/** What a number in a link counts, in a table with no ID column. */
export type LinkNumbering = 'tasks' | 'table-rows' | 'sheet-rows';

/** The user's answers for the readings that can be ambiguous in a table. */
export interface TableGuesses {
  /** The sheet that holds the tasks. */
  sheetName?: string;
  /** The year of the first date that has none. */
  firstYear?: number;
  linkNumbering?: LinkNumbering;
  /** Whether "Lee, Ann" is two resources. */
  splitsAtCommas?: boolean;
  /** Whether "Ann & Bob", "Ann and Bob" and "Ann/Bob" are two resources. */
  splitsAtConjunctions?: boolean;
  /** Whether a bare progress of 1 is 100%. */
  isProgressFraction?: boolean;
}

type GuessName = keyof TableGuesses;

/** The value that was used for one ambiguous reading. */
export type TableGuess = {
  [Name in GuessName]-?: {
    name: Name;
    value: NonNullable<TableGuesses[Name]>;
    /** The values that the user can choose from, `value` among them. */
    choices: NonNullable<TableGuesses[Name]>[];
    /** A text of the file that the reading applies to. */
    example?: string;
  };
}[GuessName];

/** The warning that reports each guess. The preview shows the guess in its place, and the command line the warning. */
export const GUESS_WARNING_CODES = {
  sheetName: 'other-sheet',
  firstYear: 'year-guessed',
  linkNumbering: 'link-numbering-guessed',
  splitsAtCommas: 'names-split',
  splitsAtConjunctions: 'joined-names',
  isProgressFraction: 'percent-as-fraction',
} as const satisfies Record<GuessName, string>;
