import assert from 'node:assert';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import type { Stores } from '../../../src/stores/createStores';
import type { GateStore } from '../../../src/stores/navigation/GateStore';
import type { Route } from '../../../src/stores/navigation/routes';

// Listed here, not imported, so that a misclassified route in the app fails the test.
const UNGATED_ROUTE_NAMES: readonly Route['name'][] = [
  'Setup',
  'Home',
  'ListPicker',
  'Category',
  'LevelPlay',
  'LevelComplete',
  'Error',
  'Gate',
];

/** No adult destination opens without its own correct gate answer. */
export class GateInvariant {
  private unusedAnswerCount = 0;
  private answeredGate: GateStore | null = null;
  private readonly seenRoutes = new Set<Route>();
  private readonly exitCounts = new Map<FakeServices, number>();

  /** A repeated answer to the same `gate` is counted once. */
  recordCorrectAnswer(gate: GateStore): void {
    if (gate !== this.answeredGate) this.unusedAnswerCount++;
    this.answeredGate = gate;
  }

  checkState({ navigation, worksheets }: Stores, services: FakeServices): void {
    const routes = navigation.entries.map(({ route }) => route);
    for (const [index, route] of routes.entries()) {
      if (!this.seenRoutes.has(route) && needsAnswer(route, routes[index - 1])) {
        this.consumeAnswers(1, route.name);
      }
      this.seenRoutes.add(route);
    }

    const { documentPrinter, linkOpener } = services;
    const exitCount = linkOpener.openedLinks.length + documentPrinter.printedDocuments.length;
    this.consumeAnswers(exitCount - (this.exitCounts.get(services) ?? 0), 'A link or print dialog');
    this.exitCounts.set(services, exitCount);

    // An answer expires at once, unless the sheet that it will print is still being prepared.
    if (worksheets.status !== 'preparing') this.unusedAnswerCount = 0;
  }

  private consumeAnswers(answerCount: number, destinationName: string): void {
    this.unusedAnswerCount -= answerCount;
    assert(this.unusedAnswerCount >= 0, `${destinationName} opened without its own gate answer`);
  }
}

function needsAnswer(route: Route, parentRoute: Route | undefined): boolean {
  if (route.name === 'Purchase' || route.name === 'ParentsCorner') return true;
  return isAdultRoute(route) && !isAdultRoute(parentRoute);
}

function isAdultRoute(route: Route | undefined): boolean {
  return route !== undefined && !UNGATED_ROUTE_NAMES.includes(route.name);
}
