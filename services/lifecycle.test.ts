import { AppState } from 'react-native';

import { createDeviceLifecycle } from './lifecycle';

const lifecycle = createDeviceLifecycle();

describe('subscribeToState', () => {
  const emitState = (state) => AppState.addEventListener.mock.lastCall[1](state);

  test.each(['active', 'inactive', 'background'])('reports the %s state', (state) => {
    const listener = jest.fn();
    lifecycle.subscribeToState(listener);
    emitState(state);
    expect(listener.mock.calls).toEqual([[state]]);
  });

  test('ignores the unknown state', () => {
    const listener = jest.fn();
    lifecycle.subscribeToState(listener);
    emitState('unknown');
    expect(listener).not.toHaveBeenCalled();
  });

  test('removes its subscription', () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({ remove });
    lifecycle.subscribeToState(jest.fn())();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('subscribeToUncaughtErrors', () => {
  const error = new Error('Uncaught');
  const originalHandler = ErrorUtils.getGlobalHandler();
  const previousHandler = jest.fn();
  const reportFatalError = () => ErrorUtils.getGlobalHandler()(error, true);

  beforeEach(() => ErrorUtils.setGlobalHandler(previousHandler.mockClear()));
  afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

  test('passes the error to the listener', () => {
    const listener = jest.fn();
    lifecycle.subscribeToUncaughtErrors(listener);
    reportFatalError();
    expect(listener).toHaveBeenCalledWith(error);
  });

  test('calls the previous handler', () => {
    lifecycle.subscribeToUncaughtErrors(jest.fn());
    reportFatalError();
    expect(previousHandler).toHaveBeenCalledWith(error, true);
  });

  test('calls the previous handler when the listener throws', () => {
    lifecycle.subscribeToUncaughtErrors(() => {
      throw new Error('Listener failed');
    });
    expect(reportFatalError).toThrow('Listener failed');
    expect(previousHandler).toHaveBeenCalledWith(error, true);
  });

  test('restores the previous handler on unsubscribe', () => {
    lifecycle.subscribeToUncaughtErrors(jest.fn())();
    expect(ErrorUtils.getGlobalHandler()).toBe(previousHandler);
  });
});
