import type { Scene } from './scene';

export const CALENDAR_SCENES: Scene[] = [];
