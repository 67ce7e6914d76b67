import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { th } from './th';

export const TRANSLATIONS = { ar, de, en, th };
