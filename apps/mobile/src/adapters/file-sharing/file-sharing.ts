export interface SharedFile {
  /** With its extension. Characters that file systems reject are replaced. */
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** The system share sheet. Both methods also resolve when the user dismisses the sheet. */
export interface FileSharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}
