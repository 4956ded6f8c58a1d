import type { ComponentType } from 'react';
import type { CoverScene } from '../../../api/schema';
import { DinnerScene } from './DinnerScene';
import { GardenScene } from './GardenScene';
import { HallScene } from './HallScene';
import { HarborScene } from './HarborScene';
import { LibraryScene } from './LibraryScene';
import { MarketScene } from './MarketScene';
import { MountainsScene } from './MountainsScene';
import { PitchScene } from './PitchScene';
import { SchoolScene } from './SchoolScene';
import { StreetScene } from './StreetScene';

/** Each is 400 by 180 units. The top 45 can be cropped or lie under the status bar. */
export const SCENES: Record<CoverScene, ComponentType> = {
  street: StreetScene,
  garden: GardenScene,
  school: SchoolScene,
  pitch: PitchScene,
  hall: HallScene,
  library: LibraryScene,
  market: MarketScene,
  harbor: HarborScene,
  mountains: MountainsScene,
  dinner: DinnerScene,
};

export const SCENE_NAMES = Object.keys(SCENES) as CoverScene[];
