import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createStores } from '../../../src/stores/createStores';
import { startStores } from '../../../src/stores/startStores';

let stopRunningStores = null;

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  terminateApp();
  jest.useRealTimers();
});

export function terminateApp() {
  stopRunningStores?.();
  stopRunningStores = null;
}

/** Starts the stores without rendering. A second call with the same `services` is a restart. */
export async function launchStores(services = createFakeServices()) {
  terminateApp();
  const stores = createStores(services);
  stopRunningStores = startStores(stores, services);
  await advanceTime(0);
  return { stores, services };
}

export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function waitUntilSilent(stores) {
  await advanceTime(0);
  while (stores.voice.isSpeaking) await jest.advanceTimersToNextTimerAsync();
}

export function getRouteNames(stores) {
  return stores.navigation.entries.map(({ route }) => route.name);
}

/** Submits the product of the open gate's operands plus `offset`. */
export function answerGate(stores, offset = 0) {
  const { gate } = stores.navigation.currentRoute;
  const answer = gate.question.firstOperand * gate.question.secondOperand + offset;
  for (const digit of String(answer)) gate.enterDigit(Number(digit));
  gate.submitAnswer();
}

export function stallMethod(service, methodName) {
  return jest.spyOn(service, methodName).mockReturnValue(new Promise(() => {}));
}

export function failMethod(service, methodName) {
  return jest.spyOn(service, methodName).mockRejectedValue(new Error(`${methodName} failed`));
}
