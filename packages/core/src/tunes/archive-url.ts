const ARCHIVE_TUNES_URL = 'https://thesession.org/tunes';

/** The tune's page on The Session, scrolled to `archiveSettingId` when there is one. */
export function getArchiveTuneUrl(archiveTuneId: number, archiveSettingId: number | null): string {
  const fragment = archiveSettingId === null ? '' : `#setting${archiveSettingId}`;
  return `${ARCHIVE_TUNES_URL}/${archiveTuneId}${fragment}`;
}
