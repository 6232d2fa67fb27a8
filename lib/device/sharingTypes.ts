export interface SharedLink {
  url: string;
  message: string;
}

/** `copied` where the browser has no share sheet, so the link went to the clipboard. */
export type ShareOutcome = 'shared' | 'copied' | 'dismissed';

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}
