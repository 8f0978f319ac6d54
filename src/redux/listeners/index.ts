import type {StartListening} from '../types';
import {addCryListeners} from './cry';
import {addHeartListeners} from './heart';
import {addPlaybackListeners} from './playback';
import {addScreenListeners} from './screen';
import {addStorageListeners} from './storage';
import {addSurfaceListeners} from './surface';

export function addListeners(startListening: StartListening) {
  addPlaybackListeners(startListening);
  addSurfaceListeners(startListening);
  addCryListeners(startListening);
  addHeartListeners(startListening);
  addScreenListeners(startListening);
  addStorageListeners(startListening);
}
