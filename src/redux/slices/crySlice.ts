import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const crySlice = createSlice({
  name: 'cry',
  initialState: {isCapturing: false, isPermissionDenied: false},
  reducers: {
    setCapturing(state, {payload}: PayloadAction<boolean>) {
      state.isCapturing = payload;
    },
    setPermissionDenied(state, {payload}: PayloadAction<boolean>) {
      state.isPermissionDenied = payload;
    },
  },
});

export const {setCapturing, setPermissionDenied} = crySlice.actions;
