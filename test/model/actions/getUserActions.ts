import type { GateStore } from '../../../src/stores/navigation/GateStore';
import type { Route } from '../../../src/stores/navigation/routes';
import { createAction, selectOption } from '../action';
import type { Action } from '../action';
import type { Simulation } from '../Simulation';

import { getAdultActions } from './getAdultActions';
import { getLevelActions } from './getLevelActions';

/** Returns what the visible screen offers. It ignores the input guard, as a screen reader can. */
export function getUserActions(simulation: Simulation, optionIndex: number): Action[] {
  const { services, stores } = simulation.app;
  const { currentAudience, currentRoute, goBack } = stores.navigation;
  if (currentRoute === undefined || !services.appLifecycle.isForeground) return [];

  const backAction = createAction('back', currentAudience === 'adult' ? 20 : 2, goBack);
  const screenActions = getScreenActions(simulation, currentRoute, optionIndex);
  return [backAction, ...screenActions.filter(({ weight }) => weight > 0)];
}

function getScreenActions(simulation: Simulation, route: Route, optionIndex: number): Action[] {
  const { catalog, handwritingModel, navigation, playFlow } = simulation.app.stores;
  const canRetry = handwritingModel.downloadState !== 'downloading';
  const retryAction = createAction('retry', canRetry ? 30 : 0, handwritingModel.downloadModel);
  const homeAction = createAction('home', 10, navigation.goHome);

  switch (route.name) {
    case 'Setup':
      return [retryAction];
    case 'Home': {
      const category = selectOption(catalog.categories, optionIndex);
      return [
        createAction('play', 30, playFlow.playSuggestedLevel),
        createAction(`open ${category.content.name}`, 30, () => playFlow.openCollection(category)),
        createAction('open My Words', catalog.lists.length > 0 ? 10 : 0, playFlow.openMyWords),
        createAction('open Parents Corner', 25, () => navigation.openGatedScreen('ParentsCorner')),
      ];
    }
    case 'ListPicker': {
      const list = selectOption(catalog.lists, optionIndex);
      return [homeAction, createAction('open a list', 60, () => playFlow.openCollection(list))];
    }
    case 'Category': {
      const level = selectOption(route.collection.content.levels, optionIndex);
      return [homeAction, createAction(`open ${level.id}`, 60, () => playFlow.openLevel(level))];
    }
    case 'LevelPlay':
      return route.levelPlay.isWaitingForModel ? [retryAction] : getLevelActions(route.levelPlay);
    case 'LevelComplete':
      return [homeAction, createAction('next level', 40, playFlow.playNextLevel)];
    case 'Error':
      return [homeAction];
    case 'Gate':
      return getGateActions(simulation, route.gate);
    default:
      return getAdultActions(simulation, route, optionIndex);
  }
}

function getGateActions({ gateInvariant }: Simulation, gate: GateStore): Action[] {
  const correctAnswer = gate.question.firstOperand * gate.question.secondOperand;
  const submitAnswer = (answer: number): void => {
    for (const digit of String(answer)) gate.enterDigit(Number(digit));
    gate.submitAnswer();
  };
  return [
    createAction('answer the gate correctly', 60, () => {
      gateInvariant.recordCorrectAnswer(gate);
      submitAnswer(correctAnswer);
    }),
    createAction('answer the gate incorrectly', 10, () => submitAnswer(correctAnswer + 1)),
    createAction('confirm', 10, gate.submitAnswer),
  ];
}
