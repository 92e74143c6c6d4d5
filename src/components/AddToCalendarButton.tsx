import { useState } from 'react';
import type { CalendarEvent } from '../services/device/Device';
import { Button, type ButtonProps } from './Button';
import { useAddToCalendar } from './useAddToCalendar';

interface AddToCalendarButtonProps extends Pick<ButtonProps, 'variant'> {
  event: CalendarEvent;
}

export function AddToCalendarButton({ event, variant }: AddToCalendarButtonProps) {
  const addToCalendar = useAddToCalendar();
  const [isOpening, setIsOpening] = useState(false);

  async function addEvent() {
    setIsOpening(true);
    await addToCalendar(event);
    setIsOpening(false);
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
