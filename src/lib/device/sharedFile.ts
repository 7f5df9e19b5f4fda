export interface SharedFile {
  /** With its extension, from which iOS takes the type. */
  name: string;
  mimeType: string;
  /** A `uri` is a file's, or a base64 data URI. */
  content: { text: string } | { uri: string };
}
