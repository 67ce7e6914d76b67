import type { CalendarAdapter } from '@/adapters/calendar';
import { showSnackbar } from '@/store/snackbar';

/** Neither a browser nor Expo Go can open the system's event editor. */
export const snackbarCalendar: CalendarAdapter = {
  requestPermission: async () => true,
  async openEventEditor({ title }) {
    showSnackbar(`A native build opens “${title}” in the phone’s calendar`);
  },
};
