import type { Stage } from '../stage';

import { FAR_RIDGE } from './farRidge';
import { FOREST } from './forest';
import { GLACIER } from './glacier';
import { GORGE } from './gorge';
import { HIGH_VILLAGE } from './highVillage';
import { HOMEWARD_ROAD } from './homewardRoad';
import { LAKE } from './lake';
import { MISTY_FORK } from './mistyFork';
import { RIVER } from './river';
import { SCREE } from './scree';
import { SNOWFIELD } from './snowfield';
import { SPRINGS } from './springs';
import { SUMMIT } from './summit';
import { TERRACES } from './terraces';
import { VALLEY_MEADOW } from './valleyMeadow';

/** In course order, which is from the bottom of the painting to its top. */
export const STAGES: readonly Stage[] = [
  VALLEY_MEADOW,
  FOREST,
  RIVER,
  LAKE,
  MISTY_FORK,
  TERRACES,
  HIGH_VILLAGE,
  GORGE,
  SCREE,
  GLACIER,
  SNOWFIELD,
  SUMMIT,
  FAR_RIDGE,
  SPRINGS,
  HOMEWARD_ROAD,
];
