import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useCompoundDraft } from '../../components/compoundFields/useCompoundDraft';
import { useTimingDraft } from '../../components/timingFields/useTimingDraft';
import { createCompoundDraft } from '../../domain/compounds/compoundDraft';
import { NEW_TIMING_DRAFT } from '../../domain/schedules/timingDraft';
import { useActions } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useInjectedQuestion } from '../../hooks/useInjectedQuestion';
import { useSubmit } from '../../hooks/useSubmit';
import type { RootScreenProps } from '../../navigation/routes';

export const QUESTIONS = ['kind', 'compound', 'timing'] as const;

type Question = (typeof QUESTIONS)[number];

export function useSetup() {
  const navigation = useNavigation<RootScreenProps<'Setup'>['navigation']>();
  const actions = useActions();
  const { submit, isBusy, errorMessage } = useSubmit();
  const askWhetherInjected = useInjectedQuestion();
  const [question, setQuestion] = useState<Question>('kind');
  const compoundState = useCompoundDraft(() => createCompoundDraft('oil'));
  const timingState = useTimingDraft(() => NEW_TIMING_DRAFT, {
    compoundId: compoundState.id,
    schedule: null,
  });
  // The kind alone is one tap, which is not worth a confirmation.
  const { allowLeaving } = useDiscardGuard(
    timingState.isDirty ||
      !isEqual(compoundState.draft, createCompoundDraft(compoundState.draft.kind)),
  );

  function showQuestion(nextQuestion: Question) {
    Keyboard.dismiss();
    compoundState.hideErrors();
    setQuestion(nextQuestion);
  }

  function submitAnswer() {
    const { input } = compoundState;
    const { result } = timingState;
    if (question === 'kind') return showQuestion('compound');
    if (!input) return compoundState.revealErrors();
    if (question === 'compound') return showQuestion('timing');
    if (!result.ok) return timingState.revealErrors();
    void submit(async () => {
      await actions.addRoutine(input, result.timing);
      if (result.timing) await actions.requestNotificationPermission();
      const logFormParams = await askWhetherInjected(input.id);
      allowLeaving();
      navigation.popTo('Tabs', { screen: 'Today' });
      if (logFormParams) navigation.navigate('LogForm', logFormParams);
    });
  }

  return {
    question,
    compoundState,
    timingState,
    isBusy,
    errorMessage,
    submitAnswer,
    showPreviousQuestion: () => showQuestion(question === 'timing' ? 'compound' : 'kind'),
  };
}
