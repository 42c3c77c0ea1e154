export type TuneArchive = object;
