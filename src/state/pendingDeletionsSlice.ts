import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: readonly string[] = [];

/** The ids of the deleted sales that the visible toast can restore. */
export const pendingDeletionsSlice = createSlice({
  name: 'pendingDeletions',
  initialState,
  reducers: {
    addPendingDeletion: (saleIds, action: PayloadAction<string>) => [
      ...new Set([...saleIds, action.payload]),
    ],
    clearPendingDeletions: () => [],
  },
});

export const { addPendingDeletion, clearPendingDeletions } = pendingDeletionsSlice.actions;
