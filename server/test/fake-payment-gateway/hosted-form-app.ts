import { fileURLToPath } from 'node:url';
import express, { Router, type Express } from 'express';
import type { FakeProvider } from './fake-provider.ts';
import {
  findTestAccount,
  validateCardForm,
  validateMandateForm,
  type FormErrors,
  type FormValues,
} from './form-validation.ts';
import { renderCheckoutPage, renderExpiredPage, renderMandatePage } from './pages.ts';
import type { CheckoutSession, MandateSession } from './records.ts';

interface HostedForm<Session> {
  sessions: Session[];
  renderPage(session: Session, values: FormValues, errors: FormErrors): string;
  validate(values: FormValues): FormErrors;
  submit(session: Session, values: FormValues): Promise<unknown>;
}

function createReturnUrl(returnUrl: string, result: 'completed' | 'cancelled'): string {
  const url = new URL(returnUrl);
  url.searchParams.set('result', result);
  return url.href;
}

function createFormRouter<Session extends MandateSession | CheckoutSession>(
  form: HostedForm<Session>,
): Router {
  return Router().all('/:sessionId', async (request, response) => {
    const session = form.sessions.find(
      ({ providerSessionId }) => providerSessionId === request.params.sessionId,
    );
    if (!session) return response.status(404).send(renderExpiredPage());
    const completedUrl = createReturnUrl(session.returnUrl, 'completed');
    if (session.isCompleted) return response.redirect(303, completedUrl);
    if (request.method !== 'POST') return response.send(form.renderPage(session, {}, {}));

    const values: FormValues = Object.fromEntries(new URLSearchParams(request.body));
    if (values.action === 'cancel') {
      return response.redirect(303, createReturnUrl(session.returnUrl, 'cancelled'));
    }
    const errors = form.validate(values);
    if (Object.keys(errors).length > 0) {
      return response.status(422).send(form.renderPage(session, values, errors));
    }
    await form.submit(session, values);
    response.redirect(303, completedUrl);
  });
}

/** The provider's pages. A form's webhook is delivered before the form redirects. */
export function createHostedFormApp(provider: FakeProvider): Express {
  const mandateRouter = createFormRouter({
    sessions: provider.mandateSessions,
    renderPage: renderMandatePage,
    validate: validateMandateForm,
    submit: ({ url }, values) => provider.submitMandateForm(url, findTestAccount(values)),
  });
  const checkoutRouter = createFormRouter({
    sessions: provider.checkoutSessions,
    renderPage: renderCheckoutPage,
    validate: validateCardForm,
    submit: ({ url }) => provider.submitCardCheckout(url),
  });
  return express()
    .use(express.static(fileURLToPath(new URL('public', import.meta.url))))
    .use(express.text({ type: 'application/x-www-form-urlencoded' }))
    .use('/direct-debit', mandateRouter)
    .use('/checkout', checkoutRouter);
}
