import { z } from 'zod';

import type { CreateGymRequest, Gym, Language } from '../../api/generated';
import { zCreateGymRequest } from '../../api/generated/zod.gen';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { parseCoordinate, type Axis } from '../../utils/coordinates';
import { createTrimmedSchema } from '../../utils/formSchemas';

const { shape } = zCreateGymRequest;

type GymFormOutput = Required<CreateGymRequest> & { is_listed: boolean };
type GymFormValues = Omit<GymFormOutput, Axis> & Record<Axis, string>;

function createCoordinateSchema(axis: Axis, language: Language): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1)
    .transform((text) => parseCoordinate(text, axis, language))
    .pipe(shape[axis]);
}

export function createGymFormSchema(language: Language): z.ZodType<GymFormOutput, GymFormValues> {
  return zCreateGymRequest.required().extend({
    is_listed: z.boolean(),
    name: createTrimmedSchema(shape.name),
    address: createTrimmedSchema(shape.address),
    lat: createCoordinateSchema('lat', language),
    lng: createCoordinateSchema('lng', language),
  });
}

export interface GymFormProps {
  form: SchemaForm<GymFormValues, GymFormOutput>;
}

export const EMPTY_GYM_FORM_VALUES: GymFormValues = {
  name: '',
  description: '',
  phone: '',
  website: '',
  address: '',
  city: '',
  country_code: '',
  lat: '',
  lng: '',
  timezone: '',
  disciplines: [],
  is_listed: false,
};

export function getGymFormValues(gym: Gym): GymFormValues {
  return { ...gym, lat: String(gym.lat), lng: String(gym.lng) };
}
