import { balloonsScenery } from './definitions/balloonsScenery';
import { blocksScenery } from './definitions/blocksScenery';
import { clinicScenery } from './definitions/clinicScenery';
import { dayScenery } from './definitions/dayScenery';
import { duskScenery } from './definitions/duskScenery';
import { farmScenery } from './definitions/farmScenery';
import { houseScenery } from './definitions/houseScenery';
import { parkScenery } from './definitions/parkScenery';
import { rainbowScenery } from './definitions/rainbowScenery';
import { schoolyardScenery } from './definitions/schoolyardScenery';

export const sceneries = {
  day: dayScenery,
  dusk: duskScenery,
  blocks: blocksScenery,
  balloons: balloonsScenery,
  rainbow: rainbowScenery,
  farm: farmScenery,
  park: parkScenery,
  clinic: clinicScenery,
  schoolyard: schoolyardScenery,
  house: houseScenery,
};

export type SceneryName = keyof typeof sceneries;
