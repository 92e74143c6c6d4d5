import { useEffect, useState } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { runAfterModalDismissal } from './modalQueue';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

/** iOS presents a modal only from the topmost one, so each Sheet has a host and the last is used. */
const hosts: ((request: ConfirmRequest) => void)[] = [];

/** Asks in a dialog, and resolves to the answer once the dialog is gone. */
export function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => hosts.at(-1)?.({ ...options, resolve }));
}

export function ConfirmHost() {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  useEffect(() => {
    hosts.push(setRequest);
    return () => void hosts.splice(hosts.indexOf(setRequest), 1);
  }, []);

  if (!request) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  const submitAnswer = (isConfirmed: boolean) => {
    setRequest(null);
    runAfterModalDismissal(() => request.resolve(isConfirmed));
  };
  return (
    <Dialog
      icon={request.icon ?? (isDestructive ? 'alert-outline' : 'help')}
      tone={isDestructive ? 'danger' : undefined}
      title={title}
      message={message}
      onClose={() => submitAnswer(false)}
    >
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => submitAnswer(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => submitAnswer(false)} />
    </Dialog>
  );
}
