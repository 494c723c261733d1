import { act, render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { createFakeServices } from '../../dev/fakeServices';
import { AppStoreContext, useAppState } from '../../hooks/useAppStore';
import { createAppStore } from '../../store/createAppStore';
import { AfterFirstFrame } from './AfterFirstFrame';
import { DeferredContent } from './DeferredContent';

/** Renders a deferred component before an urgent one, and lists their commits in order. */
function renderProbes(Wrapper) {
  const appStore = createAppStore(createFakeServices({ platform: 'ios' }));
  const commits = [];
  function Probe({ name }) {
    const isLocked = useAppState((state) => state.isLocked);
    useLayoutEffect(() => void commits.push(`${name} ${isLocked}`), [name, isLocked]);
    return null;
  }
  render(
    <AppStoreContext value={appStore}>
      <Wrapper>
        <Probe name="deferred" />
      </Wrapper>
      <Probe name="urgent" />
    </AppStoreContext>,
  );
  return { state: appStore.state, commits };
}

test.each([AfterFirstFrame, DeferredContent])(
  '%p mounts after the rest of the screen',
  (Wrapper) => {
    expect(renderProbes(Wrapper).commits).toEqual(['urgent false', 'deferred false']);
  },
);

test('DeferredContent shows a state change after the rest of the screen', () => {
  const { state, commits } = renderProbes(DeferredContent);
  act(() => state.setState({ isLocked: true }));
  expect(commits.slice(2)).toEqual(['urgent true', 'deferred true']);
});
