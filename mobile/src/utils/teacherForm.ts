import type {
  AgeGroup,
  GeoPoint,
  Language,
  PaymentMethod,
  TeacherProfileInput,
} from '@/api/generated';
import {
  DEFAULT_NOTICE_HOURS,
  DEFAULT_TRAVEL_RADIUS_KM,
  MAX_PRICE_PER_HOUR_SATANG,
  MAX_YEARS_TEACHING,
  MIN_PRICE_PER_HOUR_SATANG,
} from '@/constants/teacherProfile';

import { normalizeDigits } from './digits';

/** The fields that the application and the profile editor share. */
export interface TeacherFormValues extends Pick<
  TeacherProfileInput,
  'bio' | 'languages' | 'subjects' | 'radiusKm'
> {
  yearsTeaching: string;
  teachingHistory: NonNullable<TeacherProfileInput['teachingHistory']>;
  ageGroups: AgeGroup[];
  minNoticeHours: number;
  location: GeoPoint | null;
  paymentMethods: PaymentMethod[];
}

export function parseYearsTeaching(input: string): number | null {
  const text = normalizeDigits(input).trim();
  return /^\d+$/.test(text) && Number(text) <= MAX_YEARS_TEACHING ? Number(text) : null;
}

export function isPriceInRange(priceSatang: number): boolean {
  return priceSatang >= MIN_PRICE_PER_HOUR_SATANG && priceSatang <= MAX_PRICE_PER_HOUR_SATANG;
}

export function listAcceptedPaymentMethods(profile: TeacherProfileInput): PaymentMethod[] {
  const methods: PaymentMethod[] = [];
  if (profile.acceptsQr) methods.push('qr');
  if (profile.acceptsCash) methods.push('cash');
  return methods;
}

export function buildEmptyFormValues(
  language: Language,
  paymentMethods: PaymentMethod[],
): TeacherFormValues {
  return {
    bio: '',
    yearsTeaching: '',
    teachingHistory: [],
    languages: [language],
    subjects: [],
    ageGroups: [],
    minNoticeHours: DEFAULT_NOTICE_HOURS,
    location: null,
    radiusKm: DEFAULT_TRAVEL_RADIUS_KM,
    paymentMethods,
  };
}

export function buildFormValues(profile: TeacherProfileInput): TeacherFormValues {
  return {
    bio: profile.bio,
    yearsTeaching: String(profile.yearsTeaching),
    teachingHistory: profile.teachingHistory ?? [],
    languages: profile.languages,
    subjects: profile.subjects,
    ageGroups: profile.ageGroups ?? [],
    minNoticeHours: profile.minNoticeHours ?? DEFAULT_NOTICE_HOURS,
    location: profile.location,
    radiusKm: profile.radiusKm,
    paymentMethods: listAcceptedPaymentMethods(profile),
  };
}

/** `values` must have passed the form's validation. */
export function buildProfileInput(values: TeacherFormValues): TeacherProfileInput {
  const { location, paymentMethods, ...otherValues } = values;
  const yearsTeaching = parseYearsTeaching(values.yearsTeaching);
  if (location === null) throw new Error('location is null');
  if (yearsTeaching === null) throw new Error(`yearsTeaching=${values.yearsTeaching} is invalid`);
  return {
    ...otherValues,
    location,
    yearsTeaching,
    acceptsQr: paymentMethods.includes('qr'),
    acceptsCash: paymentMethods.includes('cash'),
  };
}
