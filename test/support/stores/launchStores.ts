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

export function answerGate(stores, { isCorrect = true } = {}) {
  const { gate } = stores.navigation.currentRoute;
  const product = gate.question.firstOperand * gate.question.secondOperand;
  const answer = isCorrect ? product : product + 1;
  for (const digit of String(answer)) gate.enterDigit(Number(digit));
  gate.submitAnswer();
}

export function stallMethod(service, methodName) {
  return jest.spyOn(service, methodName).mockReturnValue(new Promise(() => {}));
}

export function failMethod(service, methodName) {
  return jest.spyOn(service, methodName).mockRejectedValue(new Error(`${methodName} failed`));
}
