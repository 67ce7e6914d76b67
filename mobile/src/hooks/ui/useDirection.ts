import { type Direction, getLanguageDirection } from '@/constants/languages';
import { useLanguage } from '@/store/language';

export function useDirection(): Direction {
  return useLanguage(getLanguageDirection);
}
