/** A parsed element. An attribute's key is `@` and its name. Namespace prefixes are removed. */
export interface XmlElement {
  [name: string]: XmlContent | XmlContent[] | undefined;
}

/** An element with neither attributes nor children is parsed to its text. */
type XmlContent = XmlElement | string;

export const ATTRIBUTE_PREFIX = '@';
export const TEXT_KEY = '#text';

function toElement(content: XmlContent): XmlElement {
  return typeof content === 'string' ? { [TEXT_KEY]: content } : content;
}

function getFirstContent(element: XmlElement | undefined, name: string): XmlContent | undefined {
  const value = element?.[name];
  return Array.isArray(value) ? value[0] : value;
}

export function getChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  const content = getFirstContent(element, name);
  return content === undefined ? undefined : toElement(content);
}

export function getChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  const value = element?.[name];
  if (value === undefined) return [];
  return Array.isArray(value) ? value.map(toElement) : [toElement(value)];
}

/**
 * Returns the untrimmed text of the child `name`, of the attribute `@name`, or by default of `element` itself.
 * Returns undefined when it is absent or empty.
 */
export function getText(element: XmlElement | undefined, name = TEXT_KEY): string | undefined {
  const content = getFirstContent(element, name);
  return typeof content === 'object' ? getText(content) : content || undefined;
}

/** `getText` as a finite number, or undefined. */
export function getNumber(element: XmlElement | undefined, name = TEXT_KEY): number | undefined {
  const text = getText(element, name)?.trim();
  const value = text ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : undefined;
}

/** `getText` as an XML Schema boolean, or undefined. */
export function getBoolean(element: XmlElement | undefined, name = TEXT_KEY): boolean | undefined {
  const text = getText(element, name)?.trim().toLowerCase();
  return text ? text === '1' || text === 'true' : undefined;
}
