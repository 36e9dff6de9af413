import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
  type FunctionsError,
} from 'firebase/functions';
import { FUNCTIONS_REGION, type ApiReply, type ApiRequest, type Operation } from '@/domain/api';
import { Refusal, REFUSAL_REASONS } from '@/domain/refusal';
import { Failure } from '@/domain/failure';
import { emulators } from '../settings';
import { app, signedInUser } from './app';

const functions = getFunctions(app, FUNCTIONS_REGION);
if (emulators) connectFunctionsEmulator(functions, emulators.host, emulators.functions);

export async function callApi<Op extends Operation>(request: ApiRequest<Op>) {
  await signedInUser(request.accountId);
  try {
    return (await httpsCallable<ApiRequest<Op>, ApiReply<Op>>(functions, 'api')(request)).data;
  } catch (error) {
    const { details, message } = error as FunctionsError;
    const given = (details as { reason?: unknown } | undefined)?.reason;
    const reason = REFUSAL_REASONS.find((known) => known === given);
    throw reason ? new Refusal(reason, message) : new Failure('unreachable', error);
  }
}
