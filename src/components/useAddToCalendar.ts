import { useDevice } from '../contexts/DeviceContext';
import type { CalendarEvent } from '../services/device/Device';
import { useToast } from './Toast';

/** Returns the function that opens the system's calendar editor and reports the outcome. */
export function useAddToCalendar() {
  const { calendar } = useDevice();
  const toast = useToast();

  return async function addToCalendar(event: CalendarEvent): Promise<void> {
    try {
      const outcome = await calendar.addEvent(event);
      if (outcome === 'saved') toast.showSuccess('Added to your calendar');
      if (outcome === 'denied') toast.showError("Allow calendar access in your phone's settings.");
    } catch {
      toast.showError("Your calendar didn't open. Please try again.");
    }
  };
}
