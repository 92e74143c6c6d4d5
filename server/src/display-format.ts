import moment from 'moment-timezone';

// Values as users read them in notifications, emails and exports.

const currencyFormat = new Intl.NumberFormat('en-AU', { style: 'currency', currency: 'AUD' });

/** 17500 is "$175.00". */
export function formatMoney(amountCents: number): string {
  return currencyFormat.format(amountCents / 100);
}

/** 2027-03-05 is "Fri 5 Mar". */
export function formatDate(date: string): string {
  return moment.utc(date).format('ddd D MMM');
}

/** Weekday 1 is "Monday". */
export function formatWeekday(weekday: number): string {
  return moment.weekdays(weekday % 7);
}

/** 16:15 is "4:15 pm". */
export function formatTime(time: string): string {
  return moment.utc(time, 'HH:mm').format('h:mm a');
}

/** Such as "Fri 5 Mar, 4:15 pm". */
export function formatDateTime(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format('ddd D MMM, h:mm a');
}
