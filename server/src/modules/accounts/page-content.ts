export interface Page {
  title: string;
  markdown: string;
}

export const PRIVACY_PAGE: Page = {
  title: 'Privacy',
  markdown: `
Tumbleturn is the app of our aquatics program. We use your details to run the program, and for nothing else. The app has no advertising or tracking, and we don't sell your details.

## What we hold

- **About you:** your name, email, mobile number, emergency contact and notification settings.
- **About your children:** names, dates of birth, swimming ability, any medical notes you give us, enrolments, attendance, skills, coach notes, match replies, injury stand-downs and match statistics.
- **About payments:** invoices and the last four digits of your bank account. You enter bank and card details in our payment provider's own form, and they never reach us.
- **About your phone:** a token that lets us send it notifications, if you allow them.

## Who can see it

- **Other parents** can't see your children's details. Match events show cap numbers, not names.
- **Coaches** see the children in their own classes, camps and teams. They see medical notes and your emergency contact only during the term or camp, and never your payments.
- **Administrators** see families, enrolments and invoices so that they can run the program.
- **Our payment, email and notification providers** get only what they need to take a payment or deliver a message.

## Your location

If you turn on Getting here, your phone works out how far you are from the pool. Your location stays on your phone.

## What stays on your phone

The app keeps a copy of what you last saw so that it opens offline. Medical notes and emergency contacts are never saved there. Signing out clears the copy.

## Your choices

You can correct your details under Account, and your children's under Children. You can [delete your account](account-deletion) too. To ask for a copy of what we hold, or to make a complaint, contact us.
`,
};

export const ACCOUNT_DELETION_PAGE: Page = {
  title: 'Deleting your account',
  markdown: `
## In the app

1. Sign in to Tumbleturn and open **Account**.
2. Tap **Delete account**.
3. Read what will happen, then confirm.

Your account is deleted straight away, and it can't be brought back. If a payment is still processing, wait until it settles, which takes 2–4 business days.

## Without the app

Contact us from the email address you signed up with, and we'll help you delete your account.

## What happens

- Your children's enrolments and waitlist spots are cancelled.
- Your direct debit is stopped, and invoices that aren't due yet are cancelled.
- We erase your family's names, contact details, dates of birth, medical notes, progress, coach notes and notifications.

## What we keep

- Invoices, for our accounts: the number, amounts, dates and payment references, without names.
- Match scores and totals, without names.

Read more in our [privacy policy](privacy).
`,
};
