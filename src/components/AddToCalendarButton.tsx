import { useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import type { CalendarEvent } from '../services/device/Device';
import { Button, type ButtonProps } from './Button';
import { useToast } from './Toast';

interface AddToCalendarButtonProps extends Pick<ButtonProps, 'variant'> {
  event: CalendarEvent;
  /** Called after the system's editor has closed. */
  onDone?(): void;
}

export function AddToCalendarButton({ event, variant, onDone }: AddToCalendarButtonProps) {
  const { calendar } = useDevice();
  const toast = useToast();
  const [isOpening, setIsOpening] = useState(false);

  async function addEvent() {
    setIsOpening(true);
    try {
      const outcome = await calendar.addEvent(event);
      if (outcome === 'saved') toast.showSuccess('Added to your calendar');
      if (outcome === 'denied') toast.showError("Allow calendar access in your phone's settings.");
    } catch {
      toast.showError("Your calendar didn't open. Please try again.");
    }
    setIsOpening(false);
    onDone?.();
  }

  return (
    <Button
      label="Add to calendar"
      icon="calendar-plus"
      variant={variant}
      isLoading={isOpening}
      onPress={() => void addEvent()}
    />
  );
}
