import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RouteName} from '../../constants/routes';
import type {Access} from '../../domain/entitlement/entitlement';

type AppState = {
  /** Null until the settings and the cached entitlement have been read. */
  access: Access | null;
  isForeground: boolean;
  /** Null while no screen is mounted. */
  routeName: RouteName | null;
};

const initialState: AppState = {
  access: null,
  isForeground: false,
  routeName: null,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    setAccess(state, {payload}: PayloadAction<Access>) {
      state.access = payload;
    },
    setForeground(state, {payload}: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    setRouteName(state, {payload}: PayloadAction<RouteName | null>) {
      state.routeName = payload;
    },
  },
});

export const {setAccess, setForeground, setRouteName} = appSlice.actions;
