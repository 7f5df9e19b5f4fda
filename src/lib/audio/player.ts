import { useStore } from 'zustand';
import { audioOutput } from '@/lib/device/audioOutput';
import { createPlayer } from './createPlayer';
import type { StreamState } from './stream';
import { catalogueSource } from './streamSource';

/** The app's one audio player. It touches neither the device nor the catalogue until something is played. */
export const player = createPlayer(audioOutput, catalogueSource);

export const usePlayer = <Part>(select: (state: StreamState) => Part): Part => useStore(player.state, select);
