import {createAction} from '@reduxjs/toolkit';
import type {DeadlineCheck} from '../../domain/playback/deadlines';

export const expireDeadlines = createAction<DeadlineCheck>(
  'deadlines/expireDeadlines',
);

export const shiftDeadlines = createAction<{offsetMs: number}>(
  'deadlines/shiftDeadlines',
);
