import { en } from './en';
import { th } from './th';

export const TRANSLATIONS = { en, th };
