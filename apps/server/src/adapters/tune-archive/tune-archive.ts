import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { ArchiveSearchResult } from '@tune-tracker/core/api/tunes.ts';
import type { CatalogTune, TuneListing } from '../../features/tunes/catalog-tune.ts';

export interface ArchiveRequestOptions {
  /** A user is waiting for an "interactive" request, so it goes before every "background" one. */
  priority: 'interactive' | 'background';
  signal?: AbortSignal;
}

export interface ArchiveTuneListing extends TuneListing {
  archiveTuneId: number;
}

export interface TunebookPage {
  memberName: string | null;
  pageCount: number;
  /** In the whole tunebook. */
  tuneCount: number;
  tunes: ArchiveTuneListing[];
}

/** Each method throws ArchiveUnavailableError when the archive gives no usable answer. */
export interface TuneArchive {
  searchTunes(query: string, options: ArchiveRequestOptions): Promise<ArchiveSearchResult[]>;
  /** Returns null for a deleted or withheld tune. For a merged one, returns its replacement. */
  fetchTune(archiveTuneId: number, options: ArchiveRequestOptions): Promise<CatalogTune | null>;
  /** `pageNumber` starts at 1. Throws TUNEBOOK_NOT_FOUND for an unknown or deleted member. */
  fetchTunebookPage(
    memberId: number,
    pageNumber: number,
    options: ArchiveRequestOptions,
  ): Promise<TunebookPage>;
}

export class ArchiveUnavailableError extends ApiError {
  /** The HTTP status of the archive's response, when there was one. */
  readonly archiveStatus: number | undefined;

  constructor(message: string, options: ErrorOptions & { archiveStatus?: number } = {}) {
    super('ARCHIVE_UNAVAILABLE', message, options);
    this.archiveStatus = options.archiveStatus;
  }
}
