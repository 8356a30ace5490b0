import { TextDecoder } from '@exodus/bytes/encoding.js';

import { LIMITS } from '../../model/limits';
import { BackupFileError, hasBackupSignature } from '../gan/backup-file';
import { isXer } from '../primavera/xer-encoding';
import { peekText } from '../shared/text-codec';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import { createDamagedXmlError } from '../shared/xml/parse-xml';
import type { FormatId } from '../shared/format-labels';

export interface ImportedFile {
  name: string;
  bytes: Uint8Array;
}

const REFUSALS = {
  xls: 'It is in an old Excel format. In Excel, choose File, Save As, then “Excel Workbook (*.xlsx)”, and open that file here.',
  encrypted: 'It is protected by a password. Save a copy without the password, and open that file here.',
  pod: 'It is a ProjectLibre .pod file. In ProjectLibre, choose File, Save As, then “MS Project XML (*.xml)”, and open that file here.',
  nullCharacter: 'It holds null characters, so it is not plain text. Save it again as “CSV UTF-8”.',
  empty: 'It is empty. Ask for the file to be sent again.',
  unknown:
    'It is not a plan that Ganttfold can open. Export the plan as Microsoft Project .mpp or XML, Primavera XER or XML, MPX, Planner, GanttProject, Excel (.xlsx) or CSV.',
};

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const JAVA_STREAM_SIGNATURE = [0xac, 0xed, 0x00, 0x05];
const COMPOUND_HEADER_BYTE_COUNT = 512;

const XML_PROLOG = /<\?[\s\S]*?\?>|<!--[\s\S]*?-->/g;
const XML_START_TAG = /<(?:\w+:)?([A-Za-z]\w*)([^>]*)>/;

const TABLE_EXTENSION = /\.[ct]sv$/i;
/** A placeholder of a template, such as `<Project name>` or `{Client}`, which is neither a tag of a plan nor JSON. */
const TABLE_TITLE = /^(?:<(?![?!]|Project>)[^=>]*>|\{\w)/;

function refuseFile(kind: keyof typeof REFUSALS): never {
  throw new UnreadableFileError(REFUSALS[kind]);
}

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Returns the first directory sector of an OLE compound file as text, which holds the names of its first streams. */
function peekStreamNames(bytes: Uint8Array): string {
  if (bytes.length < COMPOUND_HEADER_BYTE_COUNT) return '';
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const sectorSize = 2 ** header.getUint16(0x1e, true);
  const startIndex = (header.getUint32(0x30, true) + 1) * sectorSize;
  return new TextDecoder('utf-16le').decode(bytes.subarray(startIndex, startIndex + 4096));
}

function detectCompoundFormat({ name, bytes }: ImportedFile): FormatId {
  const streamNames = peekStreamNames(bytes);
  if (/EncryptedPackage|DataSpaces/.test(streamNames)) refuseFile('encrypted');
  if (/Workbook|Book\0/.test(streamNames) || /\.xls$/i.test(name)) refuseFile('xls');
  if (/WordDocument|PowerPoint/.test(streamNames)) refuseFile('unknown');
  return 'mpp';
}

function detectXmlFormat(text: string): FormatId {
  const startTag = XML_START_TAG.exec(text.replace(XML_PROLOG, ''));
  if (startTag === null) throw createDamagedXmlError();
  const [, rootName, attributes] = startTag;
  if (rootName === 'Project') return 'mspdi';
  if (rootName === 'project') return attributes.includes('mrproject-version') ? 'planner' : 'ganttproject';
  if (rootName === 'APIBusinessObjects') return 'p6xml';
  refuseFile(rootName === 'Workbook' ? 'xls' : 'unknown');
}

/** Throws `UnreadableFileError` when a file of `byteCount` is too large to import. */
export function checkFileSize(byteCount: number): void {
  if (byteCount > LIMITS.fileBytes)
    throw new UnreadableFileError(`A file can be up to ${LIMITS.fileBytes / 2 ** 20} MB.`);
}

/** Detects the format from the content. Throws `UnreadableFileError` with advice for one that cannot be read. */
export function detectFormat(file: ImportedFile): FormatId {
  const { bytes } = file;
  checkFileSize(bytes.length);
  if (hasSignature(bytes, ZIP_SIGNATURE)) return 'xlsx';
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) return detectCompoundFormat(file);
  if (hasSignature(bytes, JAVA_STREAM_SIGNATURE)) refuseFile('pod');

  const text = peekText(bytes).trimStart();
  if (text === '') refuseFile('empty');
  if (hasBackupSignature(text)) throw new BackupFileError();
  if (isXer(bytes)) return 'xer';
  if (TABLE_EXTENSION.test(file.name) && TABLE_TITLE.test(text)) return 'csv';
  if (text.startsWith('<')) return detectXmlFormat(text);
  if (text.startsWith('{')) return 'gan';
  if (/^MPX[^\w\s-]/i.test(text)) return 'mpx';
  if (text.includes('\0') && TABLE_EXTENSION.test(file.name)) refuseFile('nullCharacter');
  if (text.includes('\0') || text.startsWith('%PDF')) refuseFile('unknown');
  return 'csv';
}
