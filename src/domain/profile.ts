import { z } from 'zod';
import { createLineSchema, toIssue } from './validation';

export const MAX_PROFILE_FIELD_LENGTH = 100;

export interface ProfileDetails {
  ownerName: string;
  company: string;
  email: string;
  contactLine: string;
}

export interface Profile extends ProfileDetails {
  /** Relative to the document directory, whose absolute path changes with each iOS app update. */
  logoPath: string | null;
}

const EMAIL_PATTERN = /^[^\s@,;:<>()]+@([^\s@,;:<>().]+\.)+[^\s@,;:<>().]{2,}$/;

const profileFieldSchema = createLineSchema(MAX_PROFILE_FIELD_LENGTH, 'profileFieldTooLong');

export const profileDetailsSchema = z.object({
  ownerName: profileFieldSchema,
  company: profileFieldSchema,
  email: profileFieldSchema.refine(
    email => email === '' || EMAIL_PATTERN.test(email),
    toIssue('emailMalformed'),
  ),
  contactLine: profileFieldSchema,
});

/** Empty when the profile has neither name. */
export function getBusinessName({ company, ownerName }: ProfileDetails): string {
  return company || ownerName;
}

/** The lines below the business name in a report's header. */
export function listContactLines(profile: ProfileDetails): string[] {
  const lines = [profile.ownerName, profile.email, profile.contactLine];
  return lines.filter(line => line !== '' && line !== getBusinessName(profile));
}
