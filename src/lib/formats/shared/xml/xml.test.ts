import { matchReason } from '@test/builders/file-exchange';

import { runJobSync } from '../../../jobs/job';
import { EncodingError } from '../text-codec';
import { buildRecords, buildXmlDocument } from './build-xml';
import { decodeXml, parseXml } from './parse-xml';
import { mapRecords, splitRecords } from './split-records';
import { getChild, getChildren, getNumber, getText } from './xml-element';

describe('parsing', () => {
  test.each([
    ['entities', '&lt;a&gt; &amp;amp; &quot;&apos;', '<a> &amp; "\''],
    ['character references', '&#233;&#x57FA;&#128512;', 'é基😀'],
    ['CDATA', 'a<![CDATA[<b> &amp;]]>c', 'a<b> &amp;c'],
    ['numbers', '1.10', '1.10'],
    ['surrounding spaces', '  a ', '  a '],
  ])('reads %s as text', (_, markup, expected) => {
    expect(getText(parseXml(`<root><name>${markup}</name></root>`), 'name')).toBe(expected);
  });

  test('reads attributes and prefixed elements', () => {
    const root = parseXml('<?xml version="1.0"?>\n<x:root xmlns:x="urn:x"><x:row r="2"/></x:root>');

    expect(getNumber(getChild(root, 'row'), '@r')).toBe(2);
  });

  test.each(['<root><a>1</a>', '<root><a>1</b></root>', '<root><a', '', 'text'])('refuses %j as damaged', (text) => {
    expect(() => parseXml(text)).toThrow(matchReason(/damaged or incomplete/));
  });

  test('refuses declared entities', () => {
    const text = '<!DOCTYPE root [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;">]><root>&b;</root>';

    expect(() => parseXml(text)).toThrow(matchReason(/entities/));
  });

  test('refuses very deep nesting by the outline limit', () => {
    expect(() => parseXml('<a>'.repeat(5000) + '</a>'.repeat(5000))).toThrow(matchReason(/100 levels/));
  });

  test.each([
    ['tags', '<a/>'.repeat(1_000_000)],
    ['text', 'x'.repeat(9_000_000)],
  ])('refuses an amount of %s that no plan has', (_, content) => {
    expect(() => parseXml(`<root>${content}</root>`)).toThrow(matchReason(/far more data/));
  });

  test('decodes in the declared encoding', () => {
    const bytes = Buffer.from('<?xml version="1.0" encoding="ISO-8859-1"?><a>é</a>', 'latin1');

    expect(getText(parseXml(runJobSync(decodeXml(bytes))))).toBe('é');
  });

  test('names the encoding when the text is not in the declared one', () => {
    expect(() => runJobSync(decodeXml(Buffer.from('<a>é</a>', 'latin1')))).toThrow(EncodingError);
  });
});

describe('splitRecords', () => {
  const readNames = (text: string) => {
    const { records } = runJobSync(splitRecords(text, ['Task']));
    return runJobSync(mapRecords(records.Task, (record) => getText(record, 'Name')));
  };

  test('separates the records from the rest of the document', () => {
    const text = '<P><Title>T</Title><Tasks><Task><Name>A</Name></Task>\n<Task/></Tasks></P>';

    expect(readNames(text)).toEqual(['A', undefined]);
    expect(runJobSync(splitRecords(text, ['Task'])).root).toEqual({ Title: 'T', Tasks: '' });
  });

  test('ignores tags in comments and CDATA', () => {
    const text = '<P><!-- <Task> --><Task><Name><![CDATA[</Task>]]></Name></Task></P>';

    expect(readNames(text)).toEqual(['</Task>']);
  });

  test('keeps a nested record inside its parent', () => {
    expect(readNames('<P><Task><Name>A</Name><Task><Name>B</Name></Task></Task></P>')).toEqual(['A']);
  });

  test.each([
    '<P><Task><Name>A',
    '<P><Task/>',
    '<P></Task></P>',
    '<P><Task><Name>A</Task></P>',
    '<P><Task>A</Name><Notes/></Task></P>',
    '<P><Task><Name>a < b</Name></Task></P>',
  ])('refuses %j', (text) => {
    expect(() => readNames(text)).toThrow(matchReason(/damaged or incomplete/));
  });
});

describe('building', () => {
  const buildAndParse = (text: string) => {
    const markup = runJobSync(buildRecords('item', [text], (item) => ({ '@name': item, note: item })));
    const document = buildXmlDocument({ root: { title: text, items: markup } }, ['root.items']);
    const root = parseXml(document);
    const [item] = getChildren(getChild(root, 'items'), 'item');
    return [getText(root, 'title'), getText(item, '@name'), getText(item, 'note')];
  };

  test.each(['<b>&amp;</b> "\'', ']]><!--', 'a\r\nb\tc', 'true', '基础 😀'])('keeps %j as text', (text) => {
    expect(buildAndParse(text)).toEqual([text, text, text]);
  });

  test('removes characters that XML cannot hold', () => {
    expect(buildAndParse('a\u0000\u000bb')).toEqual(['ab', 'ab', 'ab']);
  });

  test('omits undefined fields', () => {
    expect(buildXmlDocument({ a: { '@b': undefined, c: undefined } }).slice(-5)).toBe('<a/>\n');
  });
});

describe('mapRecords with a filter', () => {
  const readRecord = (markup: string) =>
    runJobSync(
      mapRecords([markup], (record) => record, { names: ['Task', 'Name'], defaultTexts: { Name: 'None' } }),
    )[0];

  test('skips other elements with their children', () => {
    expect(readRecord('<Task><Type>1</Type><Data><Name>B</Name></Data><Name>A</Name></Task>')).toEqual({ Name: 'A' });
  });

  test('skips an element that has its default text', () => {
    expect(readRecord('<Task><Name>None</Name><Name>A</Name></Task>')).toEqual({ Name: 'A' });
  });

  test('keeps tags inside a CDATA section', () => {
    expect(readRecord('<Task><Name><![CDATA[<b>A</b>]]></Name></Task>')).toEqual({ Name: '<b>A</b>' });
  });
});
