import { createSlice } from '@reduxjs/toolkit';
import { saleEndpoints } from './saleApi';

const initialState: string[] = [];

/** An append-only log of the sales that were saved, deleted or undeleted since launch. */
export const changedSaleIdsSlice = createSlice({
  name: 'changedSaleIds',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(saleEndpoints.saveSale.matchFulfilled, (saleIds, { meta }) => {
        saleIds.push(meta.arg.originalArgs.id);
      })
      .addMatcher(saleEndpoints.markSaleDeleted.matchFulfilled, (saleIds, { meta }) => {
        saleIds.push(meta.arg.originalArgs);
      })
      .addMatcher(saleEndpoints.undoSaleDeletions.matchFulfilled, (saleIds, { meta }) => {
        saleIds.push(...meta.arg.originalArgs);
      }),
});
