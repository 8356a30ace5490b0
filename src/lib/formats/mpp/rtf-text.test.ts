import { extractRtfText } from './rtf-text';

test.each([
  ['paragraphs and tabs', 'One\\par\r\nTwo\\tab 2\\par\r\n', 'One\nTwo\t2'],
  ['escaped syntax characters', '\\{a\\\\b\\}', '{a\\b}'],
  ['hidden groups', '{\\*\\generator Riched20;}{\\pict 0100}Text', 'Text'],
  ['the document code page', "\\ansicpg1256 \\'cd\\'dd\\'d1", 'حفر'],
  ['the character set of a font', "{\\fonttbl{\\f0 Arial;}{\\f1\\fcharset204 Arial;}}\\'e9{\\f1\\'ff}\\'e9", 'éяé'],
  ['a double-byte character with a plain second byte', "\\ansicpg936 \\'d5Z", '語'],
  ['Unicode escapes without their fallbacks', "caf\\u233? \\uc2\\u-28212\\'bd\\'a8!", 'café 里!'],
  ['nothing after the terminator', 'New}\0 old\\par', 'New'],
])('RTF is decoded with %s', (_, body, text) => {
  expect(extractRtfText(Buffer.from(`{\\rtf1\\ansi ${body}}`, 'latin1'))).toBe(text);
});
