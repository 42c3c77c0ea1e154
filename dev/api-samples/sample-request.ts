import type { Endpoint, EndpointInput } from '@tune-tracker/core/api/endpoint.ts';
import type { TuneFeatures } from '@tune-tracker/core/recognition/tune-features.ts';

/** The existing rows and values that a sample request refers to. */
export interface SampleSubject {
  now: Date;
  email: string;
  /** A valid sign-in code for `email`. */
  code: string;
  sessionId: string;
  /** At most 20. */
  nearbySessionIds: string[];
  position: { lat: number; lng: number };
  /** A future Thursday, the day on which the session meets. */
  upcomingDate: string;
  /** An open night, with a set that holds `entryId` and an empty set. */
  nightId: string;
  setId: string;
  entryId: string;
  emptySetId: string;
  tuneId: string;
  archiveTuneId: number;
  /** At most 75. */
  libraryTuneIds: string[];
  tuneQuery: string;
  placeQuery: string;
  memberId: number;
  features: TuneFeatures;
}

interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

/** A valid request to one endpoint. */
export interface SampleRequest {
  /** The method and path, then the variant if there is one: "POST /mutations addSet". */
  name: string;
  endpoint: Endpoint;
  buildInput: (subject: SampleSubject) => RequestParts;
}

export function defineSample<Definition extends Endpoint>(
  endpoint: Definition,
  buildInput: (subject: SampleSubject) => EndpointInput<Definition>,
  variant = '',
): SampleRequest {
  return { name: `${endpoint.method} ${endpoint.path} ${variant}`.trim(), endpoint, buildInput };
}
