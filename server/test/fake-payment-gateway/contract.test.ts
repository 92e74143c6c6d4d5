import { describePaymentGatewayContract } from '../support/payment-gateway-contract.ts';
import { startFakeHarness } from './fake-harness.ts';

describePaymentGatewayContract(startFakeHarness);
