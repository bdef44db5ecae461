import { MAPS_APPS, type MapsApp, TRAVEL_MODES, type TravelMode } from '@fitness/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

const KEY = 'journey';

export interface Journey {
  mode: TravelMode;
  /** Null until one is chosen. */
  app: MapsApp | null;
}

const savedJourney = z.object({
  mode: z.enum(TRAVEL_MODES),
  app: z.enum(Object.values(MAPS_APPS).flat()).nullable(),
});

/** How this person travels to the centre. Every Directions button follows it. */
export const useJourney = create<Journey>(() => ({ mode: 'walk', app: null }));

export function chooseJourney(choice: Partial<Journey>): void {
  useJourney.setState(choice);
  AsyncStorage.setItem(KEY, JSON.stringify(useJourney.getState())).catch(() => {});
}

export async function restoreJourney(): Promise<void> {
  const saved = await AsyncStorage.getItem(KEY);
  useJourney.setState(saved ? savedJourney.parse(JSON.parse(saved)) : useJourney.getInitialState());
}
