export interface PickedFile {
  name: string;
  /** Displayable by an image component. */
  uri: string;
  byteCount: number;
  /** The value of a multipart field in the API client. Its bytes are not readable in JavaScript. */
  uploadPart: Blob;
}

export interface SpreadsheetPickerGateway {
  /** Picks a CSV, TSV or .xlsx file. Resolves to null when the player cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

export interface PhotoPickerGateway {
  /** Picks a photo and resizes it for an avatar. Resolves to null when the player cancels. */
  pickPhoto(): Promise<PickedFile | null>;
}
