import { recordGuess, type ReadContext } from './cell-reader';
import { toResourceNameKey } from './read-resources';
import { parseResourceList, splitAtConjunctions, type NameSeparators } from './resource-list';

// A quoted name is unambiguous.
const QUOTED_NAMES = /"[^"]*"/g;
const SURNAME_FIRST = /^[^,\s]+, [^,]+$/;

/** Decides whether commas and words such as "and" separate the names in `texts`, the cells of the resource column. */
export function detectNameSeparators(texts: string[], context: ReadContext): NameSeparators {
  const { options } = context;
  const distinctTexts = [...new Set(texts)];
  const listNames = (text: string, splitsAtCommas: boolean): string[] =>
    parseResourceList(text.replace(QUOTED_NAMES, ''), { splitsAtCommas, splitsAtConjunctions: false }).map(
      ({ name }) => name,
    );

  // Where semicolons separate the names, a comma is part of one.
  const hasSemicolons = distinctTexts.some((text) => text.includes(';'));
  const splitsAtCommas = options.splitsAtCommas ?? !hasSemicolons;
  const wholeNames = hasSemicolons ? [] : distinctTexts.flatMap((text) => listNames(text, false));
  const wholeNameKeys = new Set(wholeNames.map(toResourceNameKey));
  const commaExample = wholeNames.find(
    (name) => SURNAME_FIRST.test(name) && !name.split(',').some((part) => wholeNameKeys.has(toResourceNameKey(part))),
  );
  if (commaExample !== undefined) {
    recordGuess(context, {
      name: 'splitsAtCommas',
      value: splitsAtCommas,
      choices: [true, false],
      example: commaExample,
    });
  }

  const names = [...new Set(distinctTexts.flatMap((text) => listNames(text, !hasSemicolons)))];
  const joinedNames = names.filter((name) => splitAtConjunctions(name).length > 1);
  if (joinedNames.length === 0) return { splitsAtCommas, splitsAtConjunctions: false };
  const countsByKey = new Map<string, number>();
  for (const key of names.flatMap(splitAtConjunctions).map(toResourceNameKey)) {
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  // "Ann & Bob" is two people when Ann occurs elsewhere too, and "Smith & Sons" is one firm.
  const listCount = joinedNames.filter((name) =>
    splitAtConjunctions(name).some((part) => countsByKey.get(toResourceNameKey(part))! > 1),
  ).length;
  const splitsAtConjunctions = options.splitsAtConjunctions ?? listCount > joinedNames.length / 2;
  recordGuess(context, {
    name: 'splitsAtConjunctions',
    value: splitsAtConjunctions,
    choices: [true, false],
    example: joinedNames[0],
  });
  return { splitsAtCommas, splitsAtConjunctions };
}
