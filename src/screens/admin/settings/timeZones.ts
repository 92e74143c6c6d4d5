import type { Option } from '../../../components/fields/Select';

const AUSTRALIAN_TIME_ZONES = [
  'Australia/Sydney',
  'Australia/Melbourne',
  'Australia/Brisbane',
  'Australia/Adelaide',
  'Australia/Perth',
  'Australia/Hobart',
  'Australia/Darwin',
  'Australia/Broken_Hill',
  'Australia/Lord_Howe',
];

/** The server accepts any IANA zone, so `savedTimeZone` is an option even if it is not Australian. */
export function listTimeZoneOptions(savedTimeZone: string): Option<string>[] {
  return [...new Set([...AUSTRALIAN_TIME_ZONES, savedTimeZone])].map((value) => ({
    value,
    label: value.replace('Australia/', '').replace(/_/g, ' '),
  }));
}
