// SCAFFOLD
import { createSlice } from '@reduxjs/toolkit';

export type RemindersState = object;

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: {} as RemindersState,
  reducers: {},
});
