import { UnreadableFileError } from '../shared/unreadable-file-error';

/** Lower than `LIMITS.fileBytes`, because `cfb` parses a file in one step and holds each byte as a number. */
export const MAX_FILE_MEGABYTES = 25;

const SAVE_AS_XML = 'In Project, choose File, Save As, then “XML Format (*.xml)”, and open that file here.';
const SEND_AGAIN = 'Ask for the file to be sent again.';

const REASONS = {
  incomplete: `It is incomplete. ${SEND_AGAIN}`,
  damaged: `It is damaged. ${SEND_AGAIN}`,
  calendarLoop: `It is damaged: its calendars are based on each other in a loop. ${SEND_AGAIN}`,
  oldVersion: `It is in the format of Project 2003 or earlier. ${SAVE_AS_XML}`,
  password:
    'It is protected by a password. In Project, choose File, Save As, Tools, General Options, clear both passwords, and open that copy here.',
  tooLarge: `An .mpp file can be up to ${MAX_FILE_MEGABYTES} MB. ${SAVE_AS_XML}`,
  notProject: 'It is a document of another program, not a Microsoft Project plan.',
};

export function refuseMpp(cause: keyof typeof REASONS): never {
  throw new UnreadableFileError(REASONS[cause]);
}
