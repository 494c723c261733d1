import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createFakeServices } from '../dev/fakeServices';
import { ActionError } from '../store/actionError';
import { createAppStore } from '../store/createAppStore';
import { AppStoreContext } from './useAppStore';
import { useSubmit } from './useSubmit';

function renderUseSubmit() {
  const services = createFakeServices();
  const appStore = createAppStore(services);
  const Providers = ({ children }) => (
    <AppStoreContext value={appStore}>
      <I18nextProvider i18n={appStore.i18n}>{children}</I18nextProvider>
    </AppStoreContext>
  );
  const { result } = renderHook(useSubmit, { wrapper: Providers });
  return { services, i18n: appStore.i18n, result };
}

describe('useSubmit', () => {
  it('runs one task for two calls in the same frame', async () => {
    const { result } = renderUseSubmit();
    const task = jest.fn(async () => {});
    await act(() => Promise.all([result.current.submit(task), result.current.submit(task)]));
    expect(task).toHaveBeenCalledTimes(1);
  });

  it('translates the code of an ActionError', async () => {
    const { result } = renderUseSubmit();
    await act(() => result.current.submit(() => Promise.reject(new ActionError('vialEmpty'))));
    expect(result.current.errorMessage).toBe('That vial is empty. Choose another vial, or none.');
  });

  it('translates errorMessage again after a change of language', async () => {
    const { result, i18n } = renderUseSubmit();
    await act(() => result.current.submit(() => Promise.reject(new ActionError('vialEmpty'))));
    await act(() => i18n.changeLanguage('de'));
    expect(result.current.errorMessage).toBe(i18n.t('ui.errors.vialEmpty', { lng: 'de' }));
  });

  it('clears errorMessage on the next attempt', async () => {
    const { result } = renderUseSubmit();
    await act(() => result.current.submit(() => Promise.reject(new ActionError('writeFailed'))));
    await act(() => result.current.submit(async () => {}));
    expect(result.current.errorMessage).toBeNull();
  });

  it('passes any other error to telemetry', async () => {
    const { result, services } = renderUseSubmit();
    services.telemetry.setEnabled(true);
    await act(() => result.current.submit(() => Promise.reject(new TypeError('Invalid value'))));
    expect(services.telemetry.errors).toHaveLength(1);
  });
});
