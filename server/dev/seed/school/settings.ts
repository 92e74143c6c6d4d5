import type { Context } from '../../../src/context.ts';

export const SCHOOL_NAME = 'Wattle Bay Aquatics';
export const SCHOOL_ABN = '95 000 555 010';

const ENROLMENT_TERMS = [
  'Class fees cover every remaining session of the term. They are debited on the first day of term, or on the day you enrol if the term has started. Camp fees are due when you book.',
  "Cancel before your child's first session and you pay nothing. After that, fees are not refunded, and missed sessions are not made up or credited.",
  "If a debit fails, we hold your child's spot for 14 days while you sort it out.",
  'Children under 10 must have a parent or carer in the centre during their class. Please keep medical notes and your emergency contact up to date, and keep your child at home when they are unwell.',
].join('\n\n');

export async function seedSettings({ database }: Context): Promise<void> {
  await database
    .updateTable('settings')
    .set({
      schoolName: SCHOOL_NAME,
      venueName: 'Wattle Bay Aquatic Centre',
      venueAddress: '12 Banksia Parade, Wattle Bay NSW 2099',
      venueLatitude: -33.7512,
      venueLongitude: 151.2886,
      contactEmail: 'aquatics@example.com',
      contactPhone: '+61255501200',
      abn: SCHOOL_ABN,
      enrolmentTerms: ENROLMENT_TERMS,
    })
    .execute();
}
