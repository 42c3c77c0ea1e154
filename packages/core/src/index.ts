export { getNextOccurrence } from './schedule/occurrences.ts';
