import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { pt } from './pt';
import { ru } from './ru';
import { th } from './th';
import { zh } from './zh';

export const TRANSLATIONS = { ar, de, en, es, fr, ja, pt, ru, th, zh };
