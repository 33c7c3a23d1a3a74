import {
  createAsyncThunk,
  type AsyncThunk,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { formatErrorMessage } from '../i18n/errorMessages';
import type { RootState } from './createStore';
import { noticeShown } from './feedbackSlice';
import type { ThunkExtra } from './runtime';

export interface ThunkApi {
  dispatch: ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
  getState: () => RootState;
  extra: ThunkExtra;
}

/** What `unwrap()` throws. `formatErrorMessage` accepts it too. */
export interface ThunkError {
  /** In the user's words. */
  message: string;
  code?: string;
  path?: string;
  key?: string;
}

interface ThunkConfig {
  state: RootState;
  extra: ThunkExtra;
  serializedErrorType: ThunkError;
}

type PayloadCreator<Result, Argument> = (
  argument: Argument,
  api: ThunkApi,
) => Result | Promise<Result>;

export function serializeError(error: unknown): ThunkError {
  const { code, path, key } = (error ?? {}) as Partial<ThunkError>;
  return { message: formatErrorMessage(error), code, path, key };
}

/** For an operation whose caller shows the error, such as saving a form. */
export function createAppThunk<Result, Argument = void>(
  type: string,
  createPayload: PayloadCreator<Result, Argument>,
): AsyncThunk<Result, Argument, ThunkConfig> {
  return createAsyncThunk<Result, Argument, ThunkConfig>(
    type,
    async (argument, api) => createPayload(argument, api),
    { serializeError },
  );
}

/** Like `createAppThunk`, and a failure also shows as the app's notice. */
export function createNotifyingThunk<Result, Argument = void>(
  type: string,
  createPayload: PayloadCreator<Result, Argument>,
): AsyncThunk<Result, Argument, ThunkConfig> {
  return createAppThunk<Result, Argument>(type, async (argument, api) => {
    try {
      return await createPayload(argument, api);
    } catch (error) {
      api.dispatch(noticeShown(serializeError(error)));
      throw error;
    }
  });
}
