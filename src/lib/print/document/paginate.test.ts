import type { PagedDocument, SceneText } from '../page-scene';
import { createFrame, paginateBlocks, type DocumentBlock } from './paginate';
import { createTableBlocks } from './table-blocks';
import { createHeadingBlock, createParagraphBlocks } from './text-blocks';

const FRAME = createFrame('A4');
const ROW_NAMES = Array.from({ length: 100 }, (_value, index) => `Row ${index}`);

function listPageTexts({ pageCount, buildPage }: PagedDocument): SceneText[][] {
  return Array.from({ length: pageCount }, (_value, index) => buildPage(index).layers.flatMap(({ texts }) => texts));
}

function paginateToStrings(blocks: DocumentBlock[]): string[][] {
  return listPageTexts(paginateBlocks(FRAME, 'Title', blocks)).map((texts) => texts.map(({ text }) => text));
}

function createSpacer(height: number): DocumentBlock {
  return { height, buildLayer: () => ({ paths: [], texts: [] }) };
}

function createLongTable(): DocumentBlock[] {
  const rows = ROW_NAMES.map((name) => [name]);
  return createTableBlocks(FRAME, [{ title: 'Task' }], rows);
}

test('a long table has each row once, in order', () => {
  const texts = paginateToStrings(createLongTable()).flat();

  expect(texts.filter((text) => text.startsWith('Row'))).toEqual(ROW_NAMES);
});

test('each page starts with the table header and ends with its number', () => {
  const pages = paginateToStrings(createLongTable());

  expect(pages.map((texts) => [texts[0], texts.at(-1)])).toEqual([
    ['Task', 'Page 1 of 3'],
    ['Task', 'Page 2 of 3'],
    ['Task', 'Page 3 of 3'],
  ]);
});

test('a heading moves to the next page with its first row', () => {
  const pages = paginateToStrings([createSpacer(710), createHeadingBlock(FRAME, 'Delays'), ...createLongTable()]);

  expect(pages[1].slice(0, 3)).toEqual(['Delays', 'Task', 'Row 0']);
});

test('a paragraph keeps its line breaks', () => {
  const [texts] = paginateToStrings(createParagraphBlocks(FRAME, 'First\r\n\r\nSecond'));

  expect(texts.slice(0, 3)).toEqual(['First', '', 'Second']);
});

test('a paragraph longer than a page loses no word', () => {
  const texts = paginateToStrings(createParagraphBlocks(FRAME, 'brick '.repeat(2000))).flat();

  expect(texts.join(' ').match(/brick/g)).toHaveLength(2000);
});
