import { z } from 'zod';
import { HOUR_MS } from '../src/time/clock.ts';
import type { Controls } from './controls.ts';

export const commandSchema = z.discriminatedUnion('command', [
  z.object({ command: z.literal('advance_clock'), hours: z.coerce.number().min(0).max(8760) }),
  z.object({ command: z.literal('toggle_settlement') }),
  z.object({ command: z.enum(['confirm_mandate', 'fail_mandate']), id: z.string() }),
  z.object({ command: z.enum(['settle_payment', 'fail_payment']), id: z.string() }),
]);

export type ControlCommand = z.infer<typeof commandSchema>;

export async function runControlCommand(controls: Controls, input: ControlCommand): Promise<void> {
  const { clock, paymentGateway, automaticSettlement } = controls;
  switch (input.command) {
    case 'advance_clock':
      clock.advance(input.hours * HOUR_MS);
      return controls.runScans();
    case 'toggle_settlement':
      automaticSettlement.isEnabled = !automaticSettlement.isEnabled;
      return;
    case 'confirm_mandate':
      return paymentGateway.confirmMandate(input.id);
    case 'fail_mandate':
      return paymentGateway.failMandate(input.id);
    case 'settle_payment':
      return paymentGateway.settlePayment(input.id);
    case 'fail_payment':
      return paymentGateway.failPayment(input.id);
  }
}
