import { ar } from './ar';
import { en } from './en';
import { th } from './th';

export const TRANSLATIONS = { ar, en, th };
