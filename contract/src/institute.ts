import * as z from 'zod';
import { feature } from './core/endpoint';
import { Done, Id, Title } from './core/fields';
import { SignedFile } from './files';

/** India's States and Union Territories, by their GST codes. */
export const STATES: Record<string, string> = {
  '01': 'Jammu and Kashmir',
  '02': 'Himachal Pradesh',
  '03': 'Punjab',
  '04': 'Chandigarh',
  '05': 'Uttarakhand',
  '06': 'Haryana',
  '07': 'Delhi',
  '08': 'Rajasthan',
  '09': 'Uttar Pradesh',
  '10': 'Bihar',
  '11': 'Sikkim',
  '12': 'Arunachal Pradesh',
  '13': 'Nagaland',
  '14': 'Manipur',
  '15': 'Mizoram',
  '16': 'Tripura',
  '17': 'Meghalaya',
  '18': 'Assam',
  '19': 'West Bengal',
  '20': 'Jharkhand',
  '21': 'Odisha',
  '22': 'Chhattisgarh',
  '23': 'Madhya Pradesh',
  '24': 'Gujarat',
  '26': 'Dadra and Nagar Haveli and Daman and Diu',
  '27': 'Maharashtra',
  '29': 'Karnataka',
  '30': 'Goa',
  '31': 'Lakshadweep',
  '32': 'Kerala',
  '33': 'Tamil Nadu',
  '34': 'Puducherry',
  '35': 'Andaman and Nicobar Islands',
  '36': 'Telangana',
  '37': 'Andhra Pradesh',
  '38': 'Ladakh',
};

export const StateCode = z.string().refine((code) => Object.keys(STATES).includes(code), 'required');

/** A GSTIN's last character is a Luhn check over the other fourteen, in base 36. */
function isGstin(gstin: string) {
  if (!/^\d{2}[A-Z]{5}\d{4}[A-Z][A-Z\d]{3}$/.test(gstin)) return false;
  const products = gstin.split('').map((character, index) => parseInt(character, 36) * ((index % 2) + 1));
  return products.reduce((sum, product) => sum + Math.floor(product / 36) + (product % 36), 0) % 36 === 0;
}

export const InstituteDetails = z
  .object({
    name: Title,
    address: z.string().trim().min(1).max(300),
    contact: z.string().trim().max(120),
    stateCode: StateCode,
    /** Empty for an institute that is not registered for GST. */
    gstin: z
      .string()
      .trim()
      .toUpperCase()
      .refine((gstin) => gstin === '' || isGstin(gstin), 'gstin_invalid'),
  })
  .refine(({ gstin, stateCode }) => gstin === '' || gstin.startsWith(stateCode), {
    path: ['gstin'],
    error: 'gstin_of_other_state',
  });
export type InstituteDetails = z.infer<typeof InstituteDetails>;

export const institute = feature('institute', {
  get: {
    summary: 'The institute’s details, once the admin has set them',
    method: 'GET',
    path: '/institute',
    roles: 'signedIn',
    reply: z.object({ details: InstituteDetails.nullable(), logo: SignedFile.nullable() }),
  },
  setLogo: {
    summary: 'Set or remove the logo',
    method: 'PUT',
    path: '/institute/logo',
    roles: ['admin'],
    body: z.object({ fileId: Id.nullable() }),
    reply: Done,
  },
  save: {
    summary: 'Set the details that new receipts carry',
    method: 'PUT',
    path: '/institute',
    roles: ['admin'],
    body: InstituteDetails,
    reply: Done,
  },
});
