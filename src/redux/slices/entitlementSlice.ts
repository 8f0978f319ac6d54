import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  NO_ENTITLEMENT,
  type Entitlement,
} from '../../domain/entitlement/entitlement';
import {toIsoString} from '../../utils/toIsoString';

const initialState: Entitlement = {
  ...NO_ENTITLEMENT,
  checkedAt: toIsoString(0),
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    setEntitlement: (_state, {payload}: PayloadAction<Entitlement>) => payload,
  },
});

export const {setEntitlement} = entitlementSlice.actions;
