export interface SharedTextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface SharedImage {
  /** A PNG from `ViewCaptureGateway.captureView`. */
  uri: string;
  fileName: string;
}

/** Opens the share sheet. Each method also resolves when the player dismisses it. */
export interface ShareGateway {
  /** Put any link in `message`: Android drops a separate URL. */
  shareText(message: string): Promise<void>;
  shareTextFile(file: SharedTextFile): Promise<void>;
  shareImage(image: SharedImage): Promise<void>;
}
