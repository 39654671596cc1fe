import { z } from 'zod';
import {
  defineEndpoints,
  emptyInput,
  htmlOutput,
  idInput,
  languageInput,
  defineListOutput,
} from '../common/endpoint';
import {
  idField,
  instantField,
  defineNullableField,
  phoneField,
  defineRequiredTextField,
  defineTextField,
  unitPriceField,
} from '../common/fields';
import { linkSchema } from '../common/link';
import { patientInput } from '../patients/patient.api';

const storefrontSchema = z.object({
  introduction: z.string(),
  phone: z.string().nullable(),
  published: z.boolean(),
  link: linkSchema,
});
export type Storefront = z.infer<typeof storefrontSchema>;

const serviceInput = z.object({
  title: defineRequiredTextField(100),
  price: unitPriceField,
  published: z.boolean(),
});

const serviceSchema = z.object({
  id: z.string(),
  clinicId: z.string(),
  title: z.string(),
  price: z.string(),
  published: z.boolean(),
});
export type StorefrontService = z.infer<typeof serviceSchema>;

/** What a patient gives to request an appointment, on the public page or through a bot. */
export const bookingRequestInput = z.object({
  doctorId: idField,
  start: instantField,
  name: patientInput.shape.name,
  phone: phoneField,
  reason: defineTextField(500).default(''),
});
export type BookingRequest = z.output<typeof bookingRequestInput>;

export const storefrontApi = defineEndpoints({
  get: {
    method: 'get',
    path: '/storefront',
    summary: "Read the storefront's profile and link",
    access: 'readClinic',
    input: emptyInput,
    output: storefrontSchema,
  },
  update: {
    method: 'patch',
    path: '/storefront',
    summary: 'Change or publish the storefront',
    access: 'administerClinic',
    input: z
      .object({
        introduction: defineTextField(2000),
        phone: defineNullableField(phoneField),
        published: z.boolean(),
      })
      .partial(),
    output: storefrontSchema,
  },
  preview: {
    method: 'get',
    path: '/storefront/preview',
    summary: 'Render the public page, published or not',
    access: 'readClinic',
    input: languageInput,
    output: htmlOutput,
  },
  listServices: {
    method: 'get',
    path: '/storefront-services',
    summary: 'List the services',
    access: 'readClinic',
    input: emptyInput,
    output: defineListOutput(serviceSchema),
  },
  createService: {
    method: 'post',
    path: '/storefront-services',
    summary: 'Add a service',
    access: 'administerClinic',
    input: serviceInput,
    output: serviceSchema,
  },
  updateService: {
    method: 'patch',
    path: '/storefront-services/:id',
    summary: 'Change a service',
    access: 'administerClinic',
    input: serviceInput.partial().extend(idInput.shape),
    output: serviceSchema,
  },
  deleteService: {
    method: 'delete',
    path: '/storefront-services/:id',
    summary: 'Delete a service. Past charges keep its title and price',
    access: 'administerClinic',
    input: idInput,
    output: serviceSchema,
  },
});
