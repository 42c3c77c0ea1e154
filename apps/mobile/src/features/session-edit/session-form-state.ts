import { zodResolver } from '@hookform/resolvers/zod';
import {
  sessionFieldsSchema,
  type Session,
  type SessionFields,
} from '@tune-tracker/core/api/sessions.ts';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export type SessionFormState = UseFormReturn<
  z.input<typeof sessionFieldsSchema>,
  unknown,
  SessionFields
>;

export interface FieldProps {
  form: SessionFormState;
}

/** `lat` and `lng` have no meaning while `venueName` is empty. */
const NEW_SESSION_FIELDS: SessionFields = {
  name: '',
  venueName: '',
  address: null,
  placeId: null,
  lat: 0,
  lng: 0,
  frequency: 'weekly',
  weekdays: [],
  weeksOfMonth: [],
  anchorDate: null,
  startTime: '21:00',
  timezone: '',
  note: null,
  description: null,
};

const resolver = zodResolver(sessionFieldsSchema);
const editableFieldsSchema = z.object(sessionFieldsSchema.shape);

export function useSessionFormState(session: Session | undefined): SessionFormState {
  return useForm({
    resolver,
    mode: 'onTouched',
    // Parsing drops the properties that are not editable.
    defaultValues: session ? editableFieldsSchema.parse(session) : NEW_SESSION_FIELDS,
  });
}
